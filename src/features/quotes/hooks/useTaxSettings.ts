import {useLiveRecord} from '@core/live/useLiveRecord';
import {usualTaxSettings} from '@domain/quotes/records';

export function useTaxSettings() {
  const live = useLiveRecord('taxSettings', usualTaxSettings.id);
  return {...live, settings: live.record ?? usualTaxSettings};
}
