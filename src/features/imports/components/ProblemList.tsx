import {useLanguage} from '@core/i18n/defineTexts';
import type {ProblemRows} from '@domain/imports/defineImport';
import {Badge, Group, GroupRow} from '@shared/components';
import {useImportsText} from '../locales';

export function ProblemList({problems: {count, first}}: {problems: ProblemRows}) {
  const t = useImportsText();
  const language = useLanguage();
  return (
    <Group
      title={t('problems.title', {count})}
      footnote={count > first.length ? t('problems.more', {shown: first.length}) : undefined}>
      {first.map(({row, title, outcome, reasons}) => (
        <GroupRow
          key={row}
          label={[t('problems.row', {row}), title].filter(Boolean).join(' · ')}
          hint={reasons.map(reason => reason[language]).join(' ')}
          trailing={
            outcome === 'skipped' ? (
              <Badge tone="error" label={t('problems.skipped')} />
            ) : (
              <Badge tone="warning" label={t('problems.partly')} />
            )
          }
        />
      ))}
    </Group>
  );
}
