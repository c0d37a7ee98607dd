import type {AiSettings} from '@domain/assistant/records';
import {Group, GroupRow, Notice, Screen, ScrollBody} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useAssistantText} from '../locales';

export function SetupSummary({
  settings: {personality, tone, allowedSources, startsOn},
}: {
  settings: AiSettings;
}) {
  const t = useAssistantText();
  const common = useCommonText();
  const listed = (names: string[]) => names.join(', ') || common('none');
  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <Notice icon="monitor" text={t('setup.editInPortal')} />
        <Group footnote={t('setup.startsOnHint')}>
          <GroupRow
            icon="smile"
            label={t('fields.personality')}
            hint={personality || common('none')}
          />
          <GroupRow
            icon="message-circle"
            label={t('fields.tone')}
            hint={t(`values.aiSettings.${tone}`)}
          />
          <GroupRow
            icon="book-open"
            label={t('fields.allowedSources')}
            hint={listed(allowedSources.map(source => t(`values.aiSettings.${source}`)))}
          />
          <GroupRow
            icon="zap"
            label={t('fields.startsOn')}
            hint={listed(startsOn.map(type => common(`channel.${type}`)))}
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
