import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';
import {phoneKey} from './phones';

const longestPhone = 40;
/** Shorter runs of digits are too easily a mistyped local number that is valid somewhere abroad. */
const internationalWithoutPlus = /^(?:00)?([1-9]\d{10,14})$/;

function validNumber(text: string, country?: string): string | null {
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  const parsed = parsePhoneNumberFromString(text, {defaultCountry, extract: false});
  if (!parsed || parsed.isValid()) {
    return parsed?.number ?? null;
  }
  // WhatsApp's forms of Brazilian and Mexican mobiles reach people, though no network dials them.
  return parsePhoneNumberFromString(phoneKey(parsed.number))?.isValid() ? parsed.number : null;
}

/** A phone as people write it, in E.164. Without a country code it is taken to be of `country`. */
export function readPhone(written: string, country: string): string | null {
  if (written.length > longestPhone) {
    return null;
  }
  const text = written
    // Phones copy numbers with invisible direction marks around them.
    .replace(/[\u200b-\u200f\u202a-\u202e]|^[^\d+(]+|[^\d)]+$/g, '')
    .replace(/^\(\+/, '+(')
    .replace(/^(\+?\d{7,})[.,]0+$/, '$1');
  const abroad = internationalWithoutPlus.exec(text.replace(/[\s().-]/g, ''))?.[1];
  return validNumber(text, country) ?? (abroad ? validNumber(`+${abroad}`) : null);
}

/** `+51 987 000 101`. */
export const spacedPhone = (e164: string) =>
  parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
