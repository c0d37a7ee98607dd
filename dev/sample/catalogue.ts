import {saveProduct} from '@domain/catalogue/commands';
import {moveStock, saveWarehouse} from '@domain/inventory/commands';
import {isPresent} from '@domain/kernel/lists';
import {days} from '@domain/time/durations';
import {uploadFile} from '../backend/uploadFile';
import {drawProduct, type Shape} from './productPictures';
import type {Sample} from './Sample';

const yarns = {
  Terracotta: '#B9573A',
  Grey: '#7C828C',
  Camel: '#B98A52',
  Indigo: '#34477A',
  Moss: '#5F7347',
  Black: '#2A2C31',
  Plum: '#7A3B58',
  Mustard: '#C8962B',
};

interface Knit {
  code: string;
  name: string;
  shape: Shape;
  category: string;
  basePrice: string;
  description: string;
  colours: [keyof typeof yarns, ...(keyof typeof yarns)[]];
  /** With the price of any that costs more. */
  sizes?: Record<string, string>;
  /** For each variant in turn. */
  stock: number[];
}

const knits: Knit[] = [
  {
    code: 'SC',
    name: 'Baby alpaca scarf',
    shape: 'scarf',
    category: 'Accessories',
    basePrice: '149',
    description: 'Light, warm and 180 cm long, with a hand-knotted fringe.',
    colours: ['Terracotta', 'Grey', 'Indigo'],
    stock: [6, 18, 0],
  },
  {
    code: 'AB-120',
    name: 'Andean beanie',
    shape: 'beanie',
    category: 'Accessories',
    basePrice: '59.90',
    description: 'Double cuff and a soft pompom. One size.',
    colours: ['Mustard'],
    stock: [48],
  },
  {
    code: 'MT-210',
    name: 'Lined mittens',
    shape: 'mittens',
    category: 'Accessories',
    basePrice: '69',
    description: 'Alpaca outside, brushed cotton inside.',
    colours: ['Plum'],
    stock: [2],
  },
  {
    code: 'SK-300',
    name: 'Trekking socks',
    shape: 'socks',
    category: 'Accessories',
    basePrice: '39.90',
    description: 'Cushioned heel and toe for long days at altitude.',
    colours: ['Moss'],
    stock: [60],
  },
  {
    code: 'PO',
    name: 'Pima polo',
    shape: 'polo',
    category: 'Clothing',
    basePrice: '119',
    description: 'Fine-knit pima cotton from Piura.',
    colours: ['Black', 'Indigo'],
    sizes: {S: '', M: '', L: ''},
    stock: [8, 14, 9, 5, 12, 7],
  },
  {
    code: 'CA',
    name: 'Colca cardigan',
    shape: 'cardigan',
    category: 'Clothing',
    basePrice: '329',
    description: 'A relaxed cut with two pockets and tagua buttons.',
    colours: ['Camel', 'Moss'],
    sizes: {M: '', L: '', XL: '359'},
    stock: [7, 5, 4, 0, 6, 3],
  },
  {
    code: 'SW',
    name: 'Titicaca sweater',
    shape: 'sweater',
    category: 'Clothing',
    basePrice: '289',
    description: 'Crew neck with a woven band across the chest.',
    colours: ['Indigo'],
    sizes: {S: '', M: '', L: ''},
    stock: [6, 11, 8],
  },
  {
    code: 'PN-500',
    name: 'Cusco poncho',
    shape: 'poncho',
    category: 'Clothing',
    basePrice: '399',
    description: 'Woven on a pedal loom in Chinchero.',
    colours: ['Terracotta'],
    stock: [12],
  },
  {
    code: 'TH',
    name: 'Alpaca throw',
    shape: 'throw',
    category: 'Home',
    basePrice: '259',
    description: '130 × 180 cm, brushed on both sides.',
    colours: ['Grey', 'Camel'],
    stock: [45, 36],
  },
];

const initials = (colour: string) => colour.slice(0, 3).toUpperCase();

async function addKnit(
  {stockKeeper}: Sample,
  {code, shape, colours, sizes, stock, ...details}: Knit,
) {
  const photos = await Promise.all(
    colours.map(async colour =>
      uploadFile(stockKeeper, {
        purpose: 'productPhoto',
        name: `${details.name}.jpg`,
        mimeType: 'image/jpeg',
        content: await drawProduct(shape, yarns[colour]),
      }),
    ),
  );
  const hasColours = colours.length > 1;
  const {variantIds} = await stockKeeper.run(saveProduct, {
    ...details,
    photos: photos.map(({id}) => id),
    lowStockAt: 3,
    optionNames: [hasColours && 'Colour', sizes && 'Size'].filter(isPresent),
    variants: (hasColours ? colours : ['']).flatMap(colour =>
      Object.entries(sizes ?? {'': ''}).map(([size, price]) => ({
        values: [colour, size].filter(Boolean),
        sku: [code, initials(colour), size].filter(Boolean).join('-'),
        price,
      })),
    ),
  });
  return variantIds.map((variantId, index) => ({variantId, qty: stock[index] ?? 0}));
}

export async function seedCatalogue(sample: Sample) {
  const {backend, business, stockKeeper} = sample;
  backend.clock.advance(-days(100));
  const [first] = await business.list('warehouses');
  const {warehouseId: miraflores} = await stockKeeper.run(saveWarehouse, {
    warehouseId: first?.id,
    name: 'Miraflores',
  });
  const {warehouseId: barranco} = await stockKeeper.run(saveWarehouse, {name: 'Barranco'});
  await stockKeeper.run(saveProduct, {
    name: 'Monogram embroidery',
    kind: 'service',
    category: 'Services',
    basePrice: '25',
    description: 'Up to three letters, ready in two days.',
    variants: [{sku: 'SV-MONO'}],
  });

  const lots = [];
  for (const knit of knits) {
    lots.push(...(await addKnit(sample, knit)));
  }
  await Promise.all(
    lots
      .filter(({qty}) => qty > 0)
      .map(lot => stockKeeper.run(moveStock, {...lot, toWh: miraflores, reason: 'production'})),
  );
  backend.clock.advance(days(9));
  await Promise.all(
    lots
      .filter(({qty}) => qty >= 8)
      .map(({variantId, qty}) =>
        stockKeeper.run(moveStock, {
          variantId,
          qty: Math.floor(qty / 4),
          fromWh: miraflores,
          toWh: barranco,
          reason: 'restock',
        }),
      ),
  );
}
