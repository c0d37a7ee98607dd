/** Countries, currencies and zones come from data, since Hermes has no `Intl.DisplayNames`. */
import {getAllTimezones, getCountry, getTimezone} from 'countries-and-timezones';
import currencyByCountry from 'country-to-currency';
import {countries as englishNames} from 'i18n-iso-countries/langs/en.json';
import {countries as spanishNames} from 'i18n-iso-countries/langs/es.json';
import {getCountries, isSupportedCountry} from 'libphonenumber-js';
import type {DeviceRegion} from '@core/device/Device';
import type {Language} from '@domain/kernel/fields';
import {unique} from '@domain/kernel/lists';
import type {Option} from '@shared/components';

const countryNames: Record<Language, Record<string, string | string[]>> = {
  en: englishNames,
  es: spanishNames,
};
const currencies: Record<string, string> = currencyByCountry;

export const countryOptions = (language: Language): Option<string>[] =>
  getCountries()
    .flatMap(value =>
      [countryNames[language][value] ?? []]
        .flat()
        .slice(0, 1)
        .map(label => ({value, label})),
    )
    .sort((a, b) => a.label.localeCompare(b.label, language));

export const currencyOptions = (): Option<string>[] =>
  unique(Object.values(currencies))
    .sort()
    .map(value => ({value, label: value}));

export const zonesOf = (country: string): string[] => getCountry(country)?.timezones ?? [];
export const currencyOf = (country: string) => currencies[country] ?? 'USD';

/** The current zone first, then the country's, then all the rest. */
export const timeZoneOptions = (country: string, current: string): Option<string>[] =>
  unique([current, ...zonesOf(country), ...Object.keys(getAllTimezones())])
    .filter(zone => zone === current || zone.includes('/'))
    .map(value => ({value, label: value.replaceAll('_', ' ')}));

/** The clock tells where a device is better than its language does: many in Lima use en-US. */
export function regionDefaults({country: ofLanguage = 'US', timeZone}: DeviceRegion) {
  const inZone: string[] = getTimezone(timeZone)?.countries ?? [];
  const candidates = inZone.includes(ofLanguage) ? [ofLanguage] : [...inZone, ofLanguage];
  const country = candidates.find(code => isSupportedCountry(code)) ?? 'US';
  return {country, timeZone, currency: currencyOf(country)};
}
