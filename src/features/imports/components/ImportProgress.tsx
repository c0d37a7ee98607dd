import {useCommand} from '@core/commands/useCommand';
import {useAppNavigation} from '@core/features/screens';
import {useLanguage} from '@core/i18n/defineTexts';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useDevice} from '@core/runtime/Runtime';
import type {ImportDefinition} from '@domain/imports/defineImport';
import {rowOutcomes} from '@domain/imports/records';
import {sum} from '@domain/kernel/lists';
import {
  Badge,
  Button,
  Card,
  Group,
  GroupRow,
  Inline,
  Notice,
  ProgressBar,
  Screen,
  ScrollBody,
  Text,
  WithRecord,
} from '@shared/components';
import {useAction, useCommandResult, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useImportsText} from '../locales';
import {ProblemList} from './ProblemList';

interface Props {
  title: string;
  definition: ImportDefinition;
  importId: string;
  onImportAnother(): void;
}

const tones = {running: 'primary', done: 'success', failed: 'error'} as const;

export function ImportProgress({title, definition, importId, onImportAnother}: Props) {
  const t = useImportsText();
  const common = useCommonText();
  const format = useFormat();
  const language = useLanguage();
  const device = useDevice();
  const navigation = useAppNavigation();
  const live = useLiveRecord('imports', importId);
  const hasEnded = live.record !== null && live.record.status !== 'running';
  const problems = useCommandResult(definition.readProblems, hasEnded ? {importId} : null);
  const exportReport = useCommand(definition.exportReport);
  const share = useAction(async () => device.shareFile(await exportReport({importId, language})));

  const footer = hasEnded && (
    <Inline>
      <Button
        grow
        variant="outline"
        label={t('shareReport')}
        isBusy={share.isBusy}
        onPress={share.run}
      />
      <Button grow label={common('done')} onPress={navigation.goBack} />
    </Inline>
  );
  return (
    <Screen title={title} footer={footer}>
      <WithRecord live={live}>
        {({fileName, status, counts, total}) => {
          const done = sum(Object.values(counts));
          return (
            <ScrollBody>
              <Card>
                <Inline>
                  <Text variant="cardTitle" numberOfLines={1} ellipsizeMode="middle" grow>
                    {fileName}
                  </Text>
                  <Badge tone={tones[status]} label={t(`values.imports.${status}`)} />
                </Inline>
                <ProgressBar label={title} done={done} total={total} tone={tones[status]} />
                <Text color="secondary">{t('progress', {done, total})}</Text>
              </Card>
              {status === 'running' && <Notice text={t('keepsRunning')} />}
              {status === 'failed' && <Notice tone="error" text={t('stopped')} />}
              <Group>
                {rowOutcomes.map(outcome => (
                  <GroupRow
                    key={outcome}
                    label={t(`outcome.${outcome}`)}
                    value={format.number(counts[outcome])}
                  />
                ))}
              </Group>
              {hasEnded && (
                <>
                  <WithRecord live={problems}>
                    {found => <ProblemList problems={found} />}
                  </WithRecord>
                  <Button variant="plain" label={t('importAnother')} onPress={onImportAnother} />
                </>
              )}
            </ScrollBody>
          );
        }}
      </WithRecord>
    </Screen>
  );
}
