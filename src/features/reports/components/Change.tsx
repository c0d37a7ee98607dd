import type {Figure} from '@domain/reports/figures';
import {metrics} from '@domain/reports/metrics';
import {Badge, Inline} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useReportsText} from '../locales';

/** Against the period before. It shows only when both periods have something to compare. */
export function Change({figure: {metric, value, previous}}: {figure: Figure}) {
  const t = useReportsText();
  const format = useFormat();
  const {unit} = metrics[metric];
  const isRelative = unit !== 'share' && unit !== 'rating';
  if (value === null || previous === null || (isRelative && previous === 0)) {
    return null;
  }
  const difference = value - previous;
  const size = format.number(
    (Math.abs(difference) * (isRelative ? 100 / previous : unit === 'share' ? 100 : 1)).toFixed(
      isRelative ? 0 : 1,
    ),
  );
  const direction = difference > 0 ? 'up' : 'down';
  const isBetter = direction === (unit === 'duration' ? 'down' : 'up');
  return (
    <Inline>
      {size === '0' ? (
        <Badge label={t('change.none')} />
      ) : (
        <Badge
          tone={isBetter ? 'success' : 'error'}
          icon={`trending-${direction}`}
          label={t(`change.${direction}`, {
            size: isRelative ? `${size}%` : t('change.points', {size}),
          })}
        />
      )}
    </Inline>
  );
}
