import {groupBy, unique} from '../kernel/lists';
import {wordsOf} from '../search/searchKeys';
import type {Place} from './commands';

export interface City extends Place {
  country: string;
  /** Its state or province. */
  region: string;
  population: number;
}

const longestCityName = 5;

/** Large cities that the list knows only by their English names. */
const localNames = new Map([
  ['ciudad de mexico', 'mexico city'],
  ['cdmx', 'mexico city'],
  ['ciudad de guatemala', 'guatemala city'],
  ['ciudad de panama', 'panama'],
  ['la habana', 'havana'],
  ['lisboa', 'lisbon'],
  ['new york', 'new york city'],
  ['nueva york', 'new york city'],
  ['cuzco', 'cusco'],
]);

const plain = (text: string) => wordsOf(text.replace(/\d+/g, ' ')).join(' ');

/** `Av. Larco 345 Lima` has no comma, so each of its endings is tried, the longest first. */
function endingsOf(part: string) {
  const words = part.split(' ').slice(-longestCityName);
  return words.map((_, start) => words.slice(start).join(' '));
}

/** Finds the city in a written address. */
export class Gazetteer {
  private readonly cities: Map<string, City[]>;
  private readonly countries = new Map<string, string>();

  constructor(cities: readonly City[]) {
    this.cities = groupBy(
      [...cities].sort((a, b) => b.population - a.population),
      city => plain(city.name),
    );
    const codes = unique(cities.map(city => city.country));
    for (const language of ['en', 'es', 'pt']) {
      const names = new Intl.DisplayNames(language, {type: 'region'});
      codes.forEach(code => this.countries.set(plain(names.of(code) ?? code), code));
    }
  }

  /** Within the country that the address ends with, or else within `homeCountry`. */
  find(address: string, homeCountry: string): City | undefined {
    const parts = address
      .split(/[,;/\n]| - /)
      .map(plain)
      .filter(Boolean);
    const last = parts.at(-1) ?? '';
    const countryName = endingsOf(last).find(ending => this.countries.has(ending)) ?? '';
    const country = this.countries.get(countryName);
    const beforeCountry = [...parts.slice(0, -1), last.slice(0, -countryName.length).trim()];
    return (
      (country ? this.findIn(beforeCountry, country) : undefined) ?? this.findIn(parts, homeCountry)
    );
  }

  /** The largest city in the world with just this name. */
  findAnywhere(name: string): City | undefined {
    return this.named(plain(name))[0];
  }

  private named(name: string) {
    return this.cities.get(localNames.get(name) ?? name) ?? [];
  }

  private findIn(parts: string[], country: string) {
    const named = (name: string) => this.named(name).filter(city => city.country === country);
    const mentions = parts.map(named).filter(cities => cities.length > 0);
    const [widest] = mentions.at(-1) ?? [];
    if (!widest) {
      return [...parts].reverse().flatMap(endingsOf).flatMap(named)[0];
    }
    // In `Mollendo, Arequipa` the last name is the region's, and tells which Mollendo is meant.
    return mentions
      .flat()
      .find(city => city.region === widest.region || city.population > widest.population);
  }
}
