import type {en} from './en';

export const es: typeof en = {
  pick: 'Elegir un archivo CSV',
  pickAnother: 'Elegir otro archivo',
  importAnother: 'Importar otro archivo',
  start_one: 'Importar {{count}} registro',
  start_other: 'Importar {{count, number}} registros',
  unreadable: 'No se pudo leer este archivo',
  answerFirst: 'Responde la pregunta de arriba para continuar.',
  preview: 'Vista previa',
  recent: 'Importaciones recientes',
  progress: '{{done, number}} de {{total, number}} procesados',
  keepsRunning: 'Puedes salir de esta pantalla. La importación continúa sola.',
  stopped:
    'La importación se detuvo antes de terminar. Lo importado se conserva: importa el mismo archivo otra vez para agregar el resto.',
  shareReport: 'Enviar informe',
  guide: {
    title: 'Desde cualquier hoja de cálculo',
    save: 'Guárdala como CSV UTF-8, con hasta 10 000 filas y 5 MB.',
    check: 'Revisa las columnas y la vista previa. Nada se guarda hasta que confirmes.',
  },
  columns: {
    title: 'Columnas',
    leftOut: 'No importar',
    omitted_one: '{{count}} columna sin importar',
    omitted_other: '{{count}} columnas sin importar',
    unnamed: 'Columna {{number}}',
    readAs: 'Leer “{{name}}” como',
    empty_one: 'No se muestra {{count}} columna vacía.',
    empty_other: 'No se muestran {{count}} columnas vacías.',
  },
  dates: {
    question: '¿Qué va primero en las fechas?',
    hint: 'En este archivo, 03/04 puede ser el 3 de abril o el 4 de marzo.',
    dayFirst: 'El día',
    monthFirst: 'El mes',
  },
  numbers: {
    question: '¿Cuál es el separador decimal?',
    hint: 'En este archivo, un separador puede ser de miles o de decimales.',
    point: 'Punto: 1,234.50',
    comma: 'Coma: 1.234,50',
  },
  problems: {
    title_one: '{{count}} fila necesita atención',
    title_other: '{{count, number}} filas necesitan atención',
    more: 'Estas son las primeras {{shown}}. El informe de la importación tiene todas las filas.',
    row: 'Fila {{row}}',
    skipped: 'Omitida',
    partly: 'En parte',
  },
  outcome: {
    added: 'Agregados',
    updated: 'Actualizados',
    unchanged: 'Ya estaban al día',
    skipped: 'Omitidos',
  },
  records: {imports: 'Importación'},
  fields: {fileName: 'Archivo'},
  values: {imports: {running: 'Importando', done: 'Terminada', failed: 'Detenida'}},
  refusals: {
    'csv-not-utf8':
      'Este no es un archivo CSV UTF-8. En Excel, elige Archivo › Guardar como › CSV UTF-8. En Hojas de cálculo de Google, Archivo › Descargar › CSV.',
    'csv-too-many-rows':
      'Este archivo tiene más de {{limit, number}} filas. Divídelo e importa cada parte.',
    'csv-too-many-columns':
      'Este archivo tiene más de {{limit, number}} columnas. Elimina las que no necesites.',
    'csv-no-header':
      'Este archivo no tiene encabezado. Agrega una primera fila con el nombre de cada columna.',
    'csv-no-rows': 'Este archivo tiene encabezado, pero ninguna fila debajo.',
    'csv-bad-quotes':
      'Unas comillas de la fila {{row}} no están bien cerradas, así que no se pueden distinguir las filas siguientes.',
    'nothing-to-import': 'No se puede importar ninguna fila con estas columnas.',
  },
};
