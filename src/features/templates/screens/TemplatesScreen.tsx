import {useCallback, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {pullTemplates} from '@domain/templates/commands';
import {
  standardUses,
  templateChannels,
  type Template,
  type TemplateChannel,
} from '@domain/templates/records';
import {
  ActionMenu,
  Badge,
  Chip,
  ChipBar,
  FloatingButton,
  PagedList,
  RecordRow,
  Screen,
  useToast,
} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {StandardTemplatesNotice} from '../components/StandardTemplatesNotice';
import {MediumTile, ReviewBadge} from '../components/TemplateParts';
import {useTemplatesText} from '../locales';

export function TemplatesScreen({navigation}: ScreenProps<'Templates'>) {
  const t = useTemplatesText();
  const common = useCommonText();
  const toast = useToast();
  const [filter, setFilter] = useState<TemplateChannel>();
  const templates = useLiveList('templates', {where: {channel: filter}, orderBy: 'sortName'});
  const hasStandardDrafts = templates.rows.some(({use, status}) => use && status === 'draft');
  const pulling = useCommandAction(pullTemplates, {
    onDone: ({added, unsupported}) =>
      toast(
        [
          t('pull.added', {count: added}),
          ...(unsupported > 0 ? [t('pull.unsupported', {count: unsupported})] : []),
        ].join(' '),
      ),
  });
  const renderRow = useCallback(
    ({id: templateId, channel, name, subject, body, status, use}: Template) => (
      <RecordRow
        leading={<MediumTile channel={channel} />}
        title={name}
        subtitle={subject || body}
        badges={
          channel === 'whatsapp' && (
            <>
              <ReviewBadge status={status} />
              {use && <Badge icon="zap" label={t('automatic')} />}
            </>
          )
        }
        onPress={() => navigation.navigate('Template', {templateId})}
      />
    ),
    [t, navigation],
  );

  return (
    <Screen
      title={t('title')}
      actions={
        <ActionMenu
          title={t('title')}
          actions={[
            {icon: 'download-cloud', label: t('pull.action'), onPress: () => pulling.run({})},
          ]}
        />
      }>
      <ChipBar>
        {[undefined, ...templateChannels].map(channel => (
          <Chip
            key={channel ?? ''}
            label={channel ? t(`values.templates.${channel}`) : common('all')}
            isSelected={channel === filter}
            onPress={() => setFilter(channel)}
          />
        ))}
      </ChipBar>
      <PagedList
        list={templates}
        renderRow={renderRow}
        header={
          hasStandardDrafts && (
            <StandardTemplatesNotice uses={standardUses} title={t('readiness.title')} />
          )
        }
        empty={{icon: 'layout', title: t('empty.title'), hint: t('empty.hint')}}
      />
      <FloatingButton
        label={t('new')}
        onPress={() => navigation.navigate('NewTemplate', {channel: filter})}
      />
    </Screen>
  );
}
