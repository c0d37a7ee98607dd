import {matchKeysOf} from '@domain/contacts/matching';
import {contactLabel, type Contact} from '@domain/contacts/records';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {sum, unique} from '@domain/kernel/lists';
import type * as commands from '@domain/prospects/commands';
import {boxAround, distanceKm} from '@domain/prospects/geography';
import {businessName, type Point, type Prospect} from '@domain/prospects/records';
import {matchesTerms, searchTermsOf} from '@domain/search/searchKeys';
import type {Unit} from '@server/core/store/Unit';

const mostRounds = 7;

/**
 * Counting costs a read for each thousand records, so counts narrow the radius until its box holds
 * about a page. `crowded` is set when none does, as when many records share one point.
 */
async function fitRadius(
  countWithin: (radiusKm: number) => Promise<number>,
  radiusKm: number,
  most: number,
) {
  let [sparse, crowded, tried] = [0, radiusKm, radiusKm];
  for (let round = 0; round < mostRounds; round++) {
    const count = await countWithin(tried);
    if (count <= most && (tried === radiusKm || count >= most / 2)) {
      return {fitting: tried};
    }
    [sparse, crowded] = count > most ? [sparse, tried] : [tried, crowded];
    const ifEvenlySpread = tried * Math.sqrt((0.8 * most) / count);
    tried =
      ifEvenlySpread > sparse * 1.1 && ifEvenlySpread < crowded
        ? ifEvenlySpread
        : (sparse + crowded) / 2;
  }
  return {fitting: sparse, crowded};
}

function describe(record: Prospect | Contact, centre: Point): commands.NearbyBusiness {
  const {id, address, phones, emails, lat, lng} = record;
  const own =
    'category' in record
      ? ({
          kind: 'prospect',
          category: record.category,
          website: record.website,
          isApproximate: record.isApproximate,
        } as const)
      : ({
          kind: 'contact',
          category: record.tags.join(', '),
          website: '',
          isApproximate: record.isApproximate ?? false,
        } as const);
  return {
    ...own,
    id,
    address,
    phones,
    emails,
    name: businessName(record) || contactLabel(record),
    distanceKm: distanceKm(centre, {lat: lat ?? 0, lng: lng ?? 0}),
  };
}

/** The nearest prospects and located contacts. A prospect that has become a contact shows as that. */
export async function searchNearby(
  {store}: Unit,
  {centre, radiusKm, keyword, most}: ParsedInputOf<typeof commands.searchNearby>,
) {
  const terms = searchTermsOf(keyword);
  const within = (km: number) => ({
    ...(terms[0] && {searchKeys: {contains: terms[0]}}),
    ...boxAround(centre, km),
  });
  const countWithin = async (km: number) =>
    sum(await Promise.all([store.prospects.count(within(km)), store.contacts.count(within(km))]));

  const {fitting, crowded} = await fitRadius(countWithin, radiusKm, most);
  const queries = [fitting, crowded].flatMap(km => (km ? {where: within(km), limit: most} : []));
  const [prospects, contacts] = await Promise.all([
    Promise.all(queries.map(query => store.prospects.find(query))),
    Promise.all(queries.map(query => store.contacts.find(query))),
  ]);

  const known = new Set(contacts.flat().flatMap(({id, matchKeys}) => [id, ...matchKeys]));
  const isNew = (prospect: Prospect) =>
    ![prospect.id, ...matchKeysOf(prospect)].some(key => known.has(key));
  const found = unique([...prospects.flat().filter(isNew), ...contacts.flat()])
    .filter(record => matchesTerms(record, terms))
    .map(record => describe(record, centre))
    .filter(business => business.distanceKm <= (crowded ?? fitting))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  return {found: found.slice(0, most), hasMore: fitting < radiusKm};
}
