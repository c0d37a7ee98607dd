import {contactColumns} from '../contacts/csv/columns';
import {readDetails, type ContactContext} from '../contacts/csv/readDetails';
import {longestAddress, longestTag} from '../contacts/limits';
import {headersLike, type Column} from '../csv/columns';
import type {MappedRow} from '../csv/MappedRow';
import type {ImportFormat, ImportItem} from '../imports/ImportFormat';
import {wordsOf} from '../search/searchKeys';
import type {Gazetteer} from './Gazetteer';
import {businessName, type Prospect} from './records';

export type ProspectItem = Omit<Prospect, 'id' | 'searchKeys'> & ImportItem;

interface Context extends ContactContext {
  gazetteer: Pick<Gazetteer, 'find'>;
}

const ownColumns: Column[] = [
  {
    key: 'category',
    label: {en: 'Category', es: 'Categoría'},
    headers: headersLike(
      '(business )?type|industry|sector|setor|rubro|giro|ramo|ac?tividade?|tipo( de negocio)?',
    ),
  },
  {
    key: 'website',
    label: {en: 'Website', es: 'Sitio web'},
    headers: headersLike('web( page)?|url|site|pagina( web)?'),
  },
];

const reasons = {
  unnamed: {
    en: 'This row has no business or contact name.',
    es: 'Esta fila no tiene nombre de negocio ni de contacto.',
  },
  unplaced: {
    en: 'This row has no coordinates, and its address names no city that we know. A city abroad needs its country.',
    es: 'Esta fila no tiene coordenadas y su dirección no nombra una ciudad que conozcamos. Una ciudad del extranjero necesita su país.',
  },
  repeats: (row: number) => ({
    en: `This row has the same name and place as row ${row}.`,
    es: `Esta fila tiene el mismo nombre y lugar que la fila ${row}.`,
  }),
};

/** A chain's branches share a name and a phone, so a prospect is known by its name and its place. */
export const prospectKey = (item: ProspectItem) =>
  [
    ...wordsOf(businessName(item)),
    ...(item.isApproximate ? wordsOf(item.address) : [item.lat.toFixed(3), item.lng.toFixed(3)]),
  ].join(' ');

function readProspect(row: MappedRow, context: Context): ProspectItem | null {
  const details = readDetails(row, context);
  if (!details) {
    return null;
  }
  const {lat, lng, address} = details;
  const point =
    lat !== null && lng !== null ? {lat, lng} : context.gazetteer.find(address, context.country);
  if (!businessName(details) || !point) {
    row.report(businessName(details) ? reasons.unplaced : reasons.unnamed);
    return null;
  }
  return {
    ...details,
    row: row.number,
    category: row.within(row.text('category'), longestTag),
    website: row.within(row.text('website'), longestAddress),
    lat: point.lat,
    lng: point.lng,
    isApproximate: lat === null,
  };
}

export const prospectFormat = (context: Context): ImportFormat<ProspectItem> => ({
  columns: [...ownColumns, ...contactColumns(context.fields).filter(({key}) => key !== 'id')],
  read(rows) {
    const items = new Map<string, ProspectItem>();
    for (const row of rows) {
      const item = readProspect(row, context);
      const earlier = item && items.get(prospectKey(item));
      if (earlier) {
        row.report(reasons.repeats(earlier.row));
      } else if (item) {
        items.set(prospectKey(item), item);
      }
    }
    return [...items.values()];
  },
  describe: item => ({
    title: businessName(item),
    detail: [item.category, item.address, ...item.phones].filter(Boolean).join(' · '),
  }),
});
