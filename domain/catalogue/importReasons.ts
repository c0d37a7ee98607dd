import {quoted, type Wording} from '../csv/reasons';
import {mostOptions, mostVariants} from './commands';

export const productReasons = {
  nameless: (): Wording => ({
    en: 'This row has no name or SKU, and belongs to no product above it.',
    es: 'Esta fila no tiene nombre ni SKU, y no pertenece a ningún producto anterior.',
  }),
  noPrice: (): Wording => ({en: 'This row has no price.', es: 'Esta fila no tiene precio.'}),
  badPrice: (text: string): Wording => ({
    en: `${quoted(text)} is not a price: it must be 0 or more, with at most 10 digits and 2 decimals.`,
    es: `${quoted(text)} no es un precio: debe ser 0 o más, con 10 dígitos y 2 decimales como máximo.`,
  }),
  badStock: (text: string): Wording => ({
    en: `The stock ${quoted(text)} was left out: it must be a whole number, 0 or more.`,
    es: `Se omitió el stock ${quoted(text)}: debe ser un número entero, 0 o más.`,
  }),
  repeatedSku: (sku: string): Wording => ({
    en: `The SKU ${quoted(sku)} is on another row too.`,
    es: `El SKU ${quoted(sku)} también está en otra fila.`,
  }),
  repeatedVariant: (): Wording => ({
    en: 'Another variant of this product has the same option values.',
    es: 'Otra variante de este producto tiene los mismos valores de opción.',
  }),
  tooManyVariants: (): Wording => ({
    en: `A product can have at most ${mostOptions} options and ${mostVariants} variants.`,
    es: `Un producto puede tener como máximo ${mostOptions} opciones y ${mostVariants} variantes.`,
  }),
  incomplete: (sku: string): Wording => ({
    en: `No product has the SKU ${quoted(sku)}, and a new one needs a name and a price.`,
    es: `Ningún producto tiene el SKU ${quoted(sku)}, y uno nuevo necesita nombre y precio.`,
  }),
  skuOfAnother: (sku: string, name: string): Wording => ({
    en: `The SKU ${quoted(sku)} belongs to another product, ${quoted(name)}. Give this one its own.`,
    es: `El SKU ${quoted(sku)} pertenece a otro producto, ${quoted(name)}. Dale a este uno propio.`,
  }),
  variantsDoNotFit: (): Wording => ({
    en: 'These variants do not fit the product: each needs its own values for the same options.',
    es: 'Estas variantes no encajan en el producto: cada una necesita sus propios valores para las mismas opciones.',
  }),
  serviceWithStock: (): Wording => ({
    en: 'This product has stock, so it cannot become a service.',
    es: 'Este producto tiene stock, así que no puede pasar a ser un servicio.',
  }),
  stockKept: (): Wording => ({
    en: 'Stock was left as it is, because this product is already in use. Correct it with a count.',
    es: 'El stock quedó como estaba, porque este producto ya está en uso. Corrígelo con un conteo.',
  }),
  stockForbidden: (): Wording => ({
    en: 'Stock was left out, because your role does not allow moving it.',
    es: 'Se omitió el stock, porque tu rol no permite moverlo.',
  }),
};
