import type {CsatResponse} from '@domain/surveys/records';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {useInboxText} from '../locales';

const lowestGoodScore = 4;

export function SurveyEntry({record: {score, comment, at}}: {record: CsatResponse}) {
  const t = useInboxText();
  return (
    <TimelineCard
      icon="star"
      tone={score >= lowestGoodScore ? 'success' : 'warning'}
      title={t('rated', {score})}
      text={comment ?? undefined}
      at={at}
    />
  );
}
