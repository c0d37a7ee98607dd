import type {ImportPreview} from '@domain/imports/defineImport';
import {Button, Chip, Group, GroupRow, Notice} from '@shared/components';
import type {ImportDraft} from '../hooks/useImportDraft';
import {useImportsText} from '../locales';
import {ColumnMapping} from './ColumnMapping';
import {ProblemList} from './ProblemList';

export function DraftReview({draft, preview}: {draft: ImportDraft; preview: ImportPreview}) {
  const t = useImportsText();
  const {choose, pick} = draft;
  const {dateOrder, decimalMark} = draft.picked?.reading ?? {};
  return (
    <>
      {(dateOrder || preview.asks.includes('dateOrder')) && (
        <Notice
          tone={dateOrder ? 'primary' : 'warning'}
          title={t('dates.question')}
          text={t('dates.hint')}>
          <Chip
            label={t('dates.dayFirst')}
            isSelected={dateOrder === 'dayFirst'}
            onPress={() => choose({dateOrder: 'dayFirst'})}
          />
          <Chip
            label={t('dates.monthFirst')}
            isSelected={dateOrder === 'monthFirst'}
            onPress={() => choose({dateOrder: 'monthFirst'})}
          />
        </Notice>
      )}
      {(decimalMark || preview.asks.includes('decimalMark')) && (
        <Notice
          tone={decimalMark ? 'primary' : 'warning'}
          title={t('numbers.question')}
          text={t('numbers.hint')}>
          <Chip
            label={t('numbers.point')}
            isSelected={decimalMark === '.'}
            onPress={() => choose({decimalMark: '.'})}
          />
          <Chip
            label={t('numbers.comma')}
            isSelected={decimalMark === ','}
            onPress={() => choose({decimalMark: ','})}
          />
        </Notice>
      )}
      <ColumnMapping preview={preview} mapping={draft.mapping} onMap={draft.mapColumn} />
      <Group title={t('preview')}>
        {preview.firstItems.map(({row, title, detail}) => (
          <GroupRow key={row} label={title} hint={detail} />
        ))}
      </Group>
      <ProblemList problems={preview.problems} />
      <Button variant="plain" label={t('pickAnother')} isBusy={pick.isBusy} onPress={pick.run} />
    </>
  );
}
