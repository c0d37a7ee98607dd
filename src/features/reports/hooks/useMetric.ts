import {useLanguage} from '@core/i18n/defineTexts';
import {fromHundredths} from '@domain/money/decimal';
import {metrics, type MetricName, type MetricUnit} from '@domain/reports/metrics';
import {minutes, seconds} from '@domain/time/durations';
import {useFormat} from '@shared/hooks';
import {useReportsText} from '../locales';

/** Returns a metric's translated title and definition, and a formatter for its values. */
export function useMetric(name: MetricName) {
  const t = useReportsText();
  const format = useFormat();
  const {unit, per, ...words} = metrics[name];
  const [title, definition] = words[useLanguage()];

  /** `format.duration` truncates to whole minutes, which would understate 1 min 55 s by half. */
  function formatDuration(milliseconds: number) {
    const remainder = milliseconds % minutes(1);
    const showsSeconds =
      milliseconds > minutes(1) && milliseconds < minutes(5) && remainder >= seconds(1);
    const text = format.duration(milliseconds);
    return showsSeconds ? `${text} ${format.duration(remainder)}` : text;
  }

  const formatters: Record<MetricUnit, (value: number) => string> = {
    count: format.number,
    rating: format.number,
    duration: formatDuration,
    money: hundredths => format.money(fromHundredths(hundredths)),
    share: share => `${format.number((share * 100).toFixed(1))}%`,
  };
  return {
    title,
    definition,
    unit,
    isAverage: per !== undefined,
    write: (value: number | null) => (value === null ? t('noData') : formatters[unit](value)),
  };
}
