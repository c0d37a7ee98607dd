/** What a quote says, in its PDF, on its page and in the message that brings it. */
import type {Language} from '../kernel/fields';
import {isPresent} from '../kernel/lists';
import type {Decimal} from '../money/decimal';
import type {Formats} from '../workspace/formats';
import type {QuoteLine} from './lines';
import {quoteTotals} from './quoteTotals';

const en = {
  quote: 'Quote',
  from: 'From',
  customer: 'Customer',
  taxId: 'Tax ID',
  date: 'Date',
  validUntil: 'Valid until',
  terms: 'Terms',
  item: 'Item',
  qty: 'Qty',
  unitPrice: 'Unit price',
  discount: 'Disc.',
  amount: 'Amount',
  subtotal: 'Subtotal',
  tax: 'Tax',
  includedTax: 'Includes tax',
  rounding: 'Rounding',
  total: 'Total',
  answerOnline: 'Accept or decline online',
  accept: 'Accept quote',
  decline: 'Decline',
  confirmDecline: 'Yes, decline this quote',
  openPdf: 'Open the PDF',
  message: (number: string, total: string, until: string, url: string) =>
    `Here is your quote ${number} for ${total}, valid until ${until}. You can accept or decline it here: ${url}`,
  outcomes: {
    accepted: 'Thank you! This quote is accepted, and we will be in touch.',
    rejected: 'This quote was declined. Write to us if you would like another.',
    expired: 'This quote has expired. Write to us for an up-to-date one.',
    replaced: 'This quote was replaced by a newer one, so it can no longer be accepted.',
  },
};

const es: typeof en = {
  quote: 'Cotización',
  from: 'De',
  customer: 'Cliente',
  taxId: 'N.º fiscal',
  date: 'Fecha',
  validUntil: 'Válida hasta',
  terms: 'Condiciones',
  item: 'Artículo',
  qty: 'Cant.',
  unitPrice: 'Precio unitario',
  discount: 'Dto.',
  amount: 'Importe',
  subtotal: 'Subtotal',
  tax: 'Impuesto',
  includedTax: 'Incluye impuesto',
  rounding: 'Redondeo',
  total: 'Total',
  answerOnline: 'Aceptar o rechazar en línea',
  accept: 'Aceptar cotización',
  decline: 'Rechazar',
  confirmDecline: 'Sí, rechazar la cotización',
  openPdf: 'Abrir el PDF',
  message: (number, total, until, url) =>
    `Aquí tienes tu cotización ${number} por ${total}, válida hasta el ${until}. Puedes aceptarla o rechazarla aquí: ${url}`,
  outcomes: {
    accepted: '¡Gracias! La cotización quedó aceptada y nos pondremos en contacto.',
    rejected: 'Esta cotización fue rechazada. Escríbenos si quieres otra.',
    expired: 'Esta cotización venció. Escríbenos para recibir una actualizada.',
    replaced: 'Esta cotización fue reemplazada por una más reciente y ya no se puede aceptar.',
  },
};

export const quoteWording = {en, es};

/** The rows under the lines, the same on screen and in print. */
export function totalRows(quote: Parameters<typeof quoteTotals>[0], language: Language) {
  const words = quoteWording[language];
  const {subtotal, tax, rounding, total} = quoteTotals(quote);
  const rate = `(${quote.taxRate}%)`;
  const row = (label: string, amount: Decimal, isTotal = false) => ({label, amount, isTotal});
  return [
    row(words.subtotal, subtotal),
    !quote.pricesIncludeTax && row(`${words.tax} ${rate}`, tax),
    Number(rounding) !== 0 && row(words.rounding, rounding),
    row(words.total, total, true),
    quote.pricesIncludeTax && row(`${words.includedTax} ${rate}`, tax),
  ].filter(isPresent);
}

/** Such as "2 × S/ 100.00 − 10%". */
export const lineSum = (
  {qty, unitPrice, discountPct}: QuoteLine,
  formats: Pick<Formats, 'money' | 'number'>,
) =>
  `${formats.number(qty)} × ${formats.money(unitPrice)}${Number(discountPct) > 0 ? ` − ${discountPct}%` : ''}`;
