import type {Language} from '../kernel/fields';

/** Worded here and not in the app, because the server writes these into reports. */
export type Wording = Record<Language, string>;

export interface Reason extends Wording {
  /** The choice that would settle it. */
  asks?: 'dateOrder' | 'decimalMark';
}

export interface RowProblem {
  /** As a spreadsheet numbers it. */
  row: number;
  reason: Reason;
}

const longestQuote = 60;

export const shortened = (text: string) =>
  text.length > longestQuote ? `${text.slice(0, longestQuote)}…` : text;

export const quoted = (text: string) => `“${shortened(text)}”`;

export const cellReasons = {
  extraCells: (): Reason => ({
    en: 'This row has more cells than the header, so its columns may be shifted. Put quotes around any text that holds the separator.',
    es: 'Esta fila tiene más celdas que el encabezado y sus columnas pueden estar corridas. Pon entre comillas el texto que contenga el separador.',
  }),
  totals: (): Reason => ({
    en: 'This last row holds totals, not a record.',
    es: 'Esta última fila tiene totales, no un registro.',
  }),
  notANumber: (text: string): Reason => ({
    en: `${quoted(text)} is not a number.`,
    es: `${quoted(text)} no es un número.`,
  }),
  ambiguousNumber: (text: string): Reason => ({
    en: `${quoted(text)} is ambiguous: its separator could mark thousands or decimals. Choose the decimal mark.`,
    es: `${quoted(text)} es ambiguo: su separador puede ser de miles o de decimales. Elige el separador decimal.`,
    asks: 'decimalMark',
  }),
  notADate: (text: string): Reason => ({
    en: `${quoted(text)} is not a date.`,
    es: `${quoted(text)} no es una fecha.`,
  }),
  ambiguousDate: (text: string): Reason => ({
    en: `The date ${quoted(text)} is ambiguous: the day or the month could come first. Choose the date order.`,
    es: `La fecha ${quoted(text)} es ambigua: puede empezar por el día o por el mes. Elige el orden de las fechas.`,
    asks: 'dateOrder',
  }),
  tooLong: (text: string, limit: number): Reason => ({
    en: `${quoted(text)} is longer than ${limit} characters.`,
    es: `${quoted(text)} tiene más de ${limit} caracteres.`,
  }),
};
