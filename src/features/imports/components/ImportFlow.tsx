import {useState} from 'react';
import {refusalText} from '@core/i18n/pooledText';
import type {ImportDefinition} from '@domain/imports/defineImport';
import {Button, Notice, NotReady, Screen, ScrollBody} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useImportDraft} from '../hooks/useImportDraft';
import {useImportsText} from '../locales';
import {DraftReview} from './DraftReview';
import {DraftSummary} from './DraftSummary';
import {ImportProgress} from './ImportProgress';
import {RecentImports} from './RecentImports';

interface Props {
  definition: ImportDefinition;
  title: string;
  /** What the file should hold, and what importing it does. */
  guide: string;
}

/** A whole screen: pick a file, check its columns, follow the import and share its report. */
export function ImportFlow({definition, title, guide}: Props) {
  const t = useImportsText();
  const common = useCommonText();
  const [importId, setImportId] = useState<string>();
  const draft = useImportDraft(definition, setImportId);
  const {picked, preview, answer, pick, start} = draft;

  if (importId) {
    return (
      <ImportProgress
        title={title}
        definition={definition}
        importId={importId}
        onImportAnother={() => setImportId(undefined)}
      />
    );
  }

  const footer = preview ? (
    <>
      <DraftSummary preview={preview} />
      <Button
        label={t('start', {count: preview.itemCount})}
        disabled={!answer.record || preview.itemCount === 0 || preview.asks.length > 0}
        isBusy={start.isBusy || answer.status === 'loading'}
        onPress={start.run}
      />
    </>
  ) : (
    <Button
      icon="upload"
      label={t('pick')}
      isBusy={pick.isBusy || answer.status === 'loading'}
      onPress={pick.run}
    />
  );
  return (
    <Screen title={title} subtitle={picked?.fileName} footer={footer}>
      {!preview && answer.status === 'loading' ? (
        <NotReady status="loading" />
      ) : (
        <ScrollBody>
          {answer.refusal && (
            <Notice tone="error" title={t('unreadable')} text={refusalText(answer.refusal)}>
              {answer.refusal.code === 'server-error' && (
                <Button variant="outline" label={common('retry')} onPress={answer.retry} />
              )}
            </Notice>
          )}
          {preview ? (
            <DraftReview draft={draft} preview={preview} />
          ) : (
            <>
              <Notice title={t('guide.title')} steps={[t('guide.save'), guide, t('guide.check')]} />
              <RecentImports kind={definition.name} onOpen={setImportId} />
            </>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
