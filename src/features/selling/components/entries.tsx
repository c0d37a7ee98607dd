import {useAppNavigation} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import type {Hold} from '@domain/inventory/holds';
import {groupBy, sum} from '@domain/kernel/lists';
import type {Wait} from '@domain/selling/records';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {Text} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {sellingText, useSellingText} from '../locales';

const holdTones = {
  active: 'primary',
  sold: 'success',
  quoted: 'secondary',
  released: 'secondary',
  expired: 'secondary',
} as const;
const waitTones = {
  waiting: 'primary',
  told: 'success',
  moved: 'success',
  ended: 'secondary',
} as const;

export function HoldEntry({record: {status, until, lots, createdAt}}: {record: Hold}) {
  const t = useSellingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const items = [...groupBy(lots, ({name}) => name)].map(
    ([name, same]) => `${format.number(sum(same.map(({qty}) => qty)))} × ${name}`,
  );
  const [first] = lots;
  return (
    <TimelineCard
      icon="lock"
      tone={holdTones[status]}
      title={t(`holds.entry.${status}`, {
        date: format.weekdayAndDate(until),
        time: format.time(until),
      })}
      text={items.join('\n')}
      at={createdAt}
      onPress={first && (() => navigation.navigate('StockItem', {variantId: first.variantId}))}
    />
  );
}

export const wishOf = ({kind, qty, name, partOfDay}: Wait) =>
  kind === 'stock'
    ? `${qty} × ${name}`
    : [name, sellingText(`values.waits.${partOfDay}`)].filter(Boolean).join(' · ');

export function WaitEntry({record: wait}: {record: Wait}) {
  const t = useSellingText();
  const {kind, status, problem, createdAt} = wait;
  return (
    <TimelineCard
      icon={kind === 'stock' ? 'clock' : 'calendar'}
      tone={waitTones[status]}
      title={t(`waits.entry.${status === 'waiting' ? kind : status}`)}
      text={wishOf(wait)}
      at={createdAt}>
      {status === 'waiting' && problem && (
        <Text variant="meta" color="secondary">
          {t('waits.notTold', {reason: refusalText({code: problem})})}
        </Text>
      )}
    </TimelineCard>
  );
}
