import type {ImportPreview} from '@domain/imports/defineImport';
import {Text} from '@shared/components';
import {useImportsText} from '../locales';

/** What the import would omit. It sits above the start button, because the details scroll out of view. */
export function DraftSummary({
  preview: {headers, mapping, problems, asks},
}: {
  preview: ImportPreview;
}) {
  const t = useImportsText();
  const omittedCount = headers.filter(({example}, index) => example && !mapping[index]).length;
  const notes = [
    omittedCount > 0 && t('columns.omitted', {count: omittedCount}),
    problems.count > 0 && t('problems.title', {count: problems.count}),
  ].filter(Boolean);
  const text = asks.length > 0 ? t('answerFirst') : notes.join(' · ');
  return (
    text !== '' && (
      <Text role="status" variant="meta" color="warning" align="center">
        {text}
      </Text>
    )
  );
}
