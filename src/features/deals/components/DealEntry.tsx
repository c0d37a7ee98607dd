import {useAppNavigation} from '@core/features/screens';
import type {Deal} from '@domain/deals/records';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {useFormat} from '@shared/hooks';
import {useDealsText} from '../locales';

export const dealTones = {open: 'primary', won: 'success', lost: 'secondary'} as const;

export function DealEntry({
  record: {id, title, status, value, stageHistory, lostReason, movedAt},
}: {
  record: Deal;
}) {
  const t = useDealsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <TimelineCard
      icon="trello"
      tone={dealTones[status]}
      title={t(`entry.${status}`, {stage: stageHistory.at(-1)?.stageName ?? ''})}
      text={[title, format.money(value), lostReason].filter(Boolean).join(' · ')}
      at={movedAt}
      onPress={() => navigation.navigate('Deal', {dealId: id})}
    />
  );
}
