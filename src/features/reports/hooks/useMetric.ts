import {useLanguage} from '@core/i18n/defineTexts';
import {fromHundredths} from '@domain/money/decimal';
import {metrics, type MetricName, type MetricUnit} from '@domain/reports/metrics';
import {useFormat} from '@shared/hooks';
import {useReportsText} from '../locales';

/** A metric's words, and how its values are written. */
export function useMetric(name: MetricName) {
  const t = useReportsText();
  const format = useFormat();
  const {unit, per, ...words} = metrics[name];
  const [title, definition] = words[useLanguage()];
  const writers: Record<MetricUnit, (value: number) => string> = {
    count: format.number,
    rating: format.number,
    duration: format.duration,
    money: hundredths => format.money(fromHundredths(hundredths)),
    share: share => `${format.number((share * 100).toFixed(1))}%`,
  };
  return {
    title,
    definition,
    unit,
    isAverage: per !== undefined,
    write: (value: number | null) => (value === null ? t('noData') : writers[unit](value)),
  };
}
