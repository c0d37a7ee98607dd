import {headersLike, type Column} from '../csv/columns';
import type {CsvCell} from '../csv/writeCsv';
import type {Language} from '../kernel/fields';
import {mostOptions} from './commands';
import type {Product, Variant} from './records';

export const optionNumbers = Array.from({length: mostOptions}, (_, index) => index + 1);

/** What an export writes, in order. The patterns cover both of Shopify's layouts. */
const exported: Column[] = [
  {
    key: 'handle',
    label: {en: 'Handle', es: 'Identificador'},
    headers: headersLike('url handle', 'identificador de url'),
  },
  {
    key: 'name',
    label: {en: 'Name', es: 'Nombre'},
    headers: headersLike(
      'title',
      '(product|item)( name| title)?',
      'titulo',
      '(nombre (del |de )?)?(producto|articulo)',
    ),
  },
  {
    key: 'description',
    label: {en: 'Description', es: 'Descripción'},
    headers: headersLike('body( html)?', 'product description', 'detalle'),
  },
  {
    key: 'category',
    label: {en: 'Category', es: 'Categoría'},
    headers: headersLike(
      '(product )?type',
      'product category',
      'categories',
      'tipo',
      'familia',
      'rubro',
    ),
    repeats: true,
  },
  {key: 'kind', label: {en: 'Goods or service', es: 'Mercadería o servicio'}},
  {key: 'status', label: {en: 'Status', es: 'Estado'}},
  ...optionNumbers.flatMap(number => [
    {
      key: `optionName${number}`,
      label: {en: `Option ${number} name`, es: `Nombre de opción ${number}`},
      headers: headersLike(`option ${number} name`),
    },
    {
      key: `optionValue${number}`,
      label: {en: `Option ${number} value`, es: `Valor de opción ${number}`},
      headers: headersLike(`option ${number} value`),
    },
  ]),
  {
    key: 'sku',
    label: {en: 'SKU', es: 'SKU'},
    headers: headersLike(
      'variant sku',
      '(product |item )?code',
      'ref(erence|erencia)?',
      'cod(igo)?( (del |de )?producto)?',
    ),
  },
  {
    key: 'price',
    label: {en: 'Price', es: 'Precio'},
    headers: headersLike(
      '(variant |unit |regular |selling |retail )?price( [a-z]{1,3})?',
      'precio( unitario|( de)? venta)?( [a-z]{1,3})?',
      'pvp',
    ),
  },
  {
    key: 'stock',
    label: {en: 'Stock', es: 'Stock'},
    headers: headersLike(
      '(variant )?(inventory )?(qty|quantity)',
      'inventory',
      'opening stock',
      'on hand',
      'cantidad',
      'existencias?',
      'inventario',
      'stock inicial',
    ),
  },
];

export const productColumns: Column[] = [
  ...exported,
  {
    key: 'option',
    label: {en: 'Option named by its header', es: 'Opción con el nombre del encabezado'},
    headers: headersLike('size', 'colou?r', 'talla', 'talle', 'tamano'),
    repeats: true,
  },
];

export const productHeaders = (language: Language) => exported.map(({label}) => label[language]);

const words = {
  en: {goods: 'goods', service: 'service', active: 'active', archived: 'archived'},
  es: {goods: 'mercadería', service: 'servicio', active: 'activo', archived: 'archivado'},
};

export const productCells = (
  {id, name, description, category, kind, active, options}: Product,
  {attrs, sku, price, onHand, isStocked}: Variant,
  language: Language,
): CsvCell[] => [
  id,
  name,
  description,
  category,
  words[language][kind],
  words[language][active ? 'active' : 'archived'],
  ...optionNumbers
    .map(number => options[number - 1]?.name)
    .flatMap(option => [option, option && attrs[option]]),
  sku,
  Number(price),
  isStocked ? onHand : null,
];
