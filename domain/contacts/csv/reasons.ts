import {quoted, type Reason} from '../../csv/reasons';

export const contactReasons = {
  nobody: (): Reason => ({
    en: 'This row has no name, phone or email.',
    es: 'Esta fila no tiene nombre, teléfono ni correo.',
  }),
  scientificNotation: (text: string): Reason => ({
    en: `The spreadsheet turned this number into scientific notation (${quoted(text)}) and lost digits. Format the column as text, enter it again and save.`,
    es: `La hoja de cálculo convirtió este número a notación científica (${quoted(text)}) y perdió dígitos. Da formato de texto a la columna, escríbelo de nuevo y guarda.`,
  }),
  notAPhone: (text: string): Reason => ({
    en: `${quoted(text)} is not a valid phone. One from another country needs its + and country code.`,
    es: `${quoted(text)} no es un teléfono válido. Uno de otro país necesita el + y su código.`,
  }),
  notAnEmail: (text: string): Reason => ({
    en: `${quoted(text)} is not an email address.`,
    es: `${quoted(text)} no es una dirección de correo.`,
  }),
  notAChoice: (text: string, field: string): Reason => ({
    en: `${quoted(text)} is not one of the choices of ${field}.`,
    es: `${quoted(text)} no es una de las opciones de ${field}.`,
  }),
  notAPlace: (text: string): Reason => ({
    en: `${quoted(text)} is not a latitude and longitude.`,
    es: `${quoted(text)} no es una latitud y longitud.`,
  }),
  unclearConsent: (text: string): Reason => ({
    en: `${quoted(text)} is neither yes nor no, so it counts as no consent to marketing.`,
    es: `${quoted(text)} no es sí ni no, así que cuenta como falta de consentimiento para marketing.`,
  }),
  tooMany: (limit: number): Reason => ({
    en: `Only the first ${limit} values of a list were taken.`,
    es: `Solo se tomaron los primeros ${limit} valores de una lista.`,
  }),
  multipleMatches: (): Reason => ({
    en: 'This row matches more than one contact and filled in only one. Merge them with Find duplicates.',
    es: 'Esta fila coincide con más de un contacto y solo completó uno. Únelos con Buscar duplicados.',
  }),
  shares: (identifier: string, row: number): Reason => ({
    en: `This row shares ${identifier} with row ${row}, so it only filled in what that contact lacked.`,
    es: `Esta fila comparte ${identifier} con la fila ${row}, así que solo completó lo que le faltaba a ese contacto.`,
  }),
};
