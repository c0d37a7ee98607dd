export const en = {
  pick: 'Choose a CSV file',
  pickAnother: 'Choose another file',
  importAnother: 'Import another file',
  start_one: 'Import {{count}} record',
  start_other: 'Import {{count, number}} records',
  unreadable: 'This file could not be read',
  answerFirst: 'Answer the question at the top to continue.',
  preview: 'Preview',
  recent: 'Recent imports',
  progress: '{{done, number}} of {{total, number}} processed',
  keepsRunning: 'You can leave this screen. The import goes on without you.',
  stopped:
    'The import stopped early. What was imported is kept: import the same file again to add the rest.',
  shareReport: 'Share report',
  guide: {
    title: 'From any spreadsheet',
    save: 'Save it as CSV UTF-8, with up to 10,000 rows and 5 MB.',
    check: 'Check the columns and the preview. Nothing is saved until you confirm.',
  },
  columns: {
    title: 'Columns',
    leftOut: 'Leave out',
    omitted_one: '{{count}} column left out',
    omitted_other: '{{count}} columns left out',
    unnamed: 'Column {{number}}',
    readAs: 'Read “{{name}}” as',
    empty_one: '{{count}} empty column is not shown.',
    empty_other: '{{count}} empty columns are not shown.',
  },
  dates: {
    question: 'Which comes first in dates?',
    hint: 'In this file, 03/04 could be 3 April or March 4.',
    dayFirst: 'Day first',
    monthFirst: 'Month first',
  },
  numbers: {
    question: 'Which is the decimal mark?',
    hint: 'In this file, a separator could mark thousands or decimals.',
    point: 'Point: 1,234.50',
    comma: 'Comma: 1.234,50',
  },
  problems: {
    title_one: '{{count}} row needs attention',
    title_other: '{{count, number}} rows need attention',
    more: 'These are the first {{shown}}. The report of the import has every row.',
    row: 'Row {{row}}',
    skipped: 'Skipped',
    partly: 'In part',
  },
  outcome: {
    added: 'Added',
    updated: 'Updated',
    unchanged: 'Already up to date',
    skipped: 'Skipped',
  },
  records: {imports: 'Import'},
  fields: {fileName: 'File'},
  values: {imports: {running: 'Importing', done: 'Finished', failed: 'Stopped'}},
  refusals: {
    'csv-not-utf8':
      'This is not a UTF-8 CSV file. In Excel, choose File › Save As › CSV UTF-8. In Google Sheets, choose File › Download › CSV.',
    'csv-too-many-rows':
      'This file has more than {{limit, number}} rows. Split it and import each part.',
    'csv-too-many-columns':
      'This file has more than {{limit, number}} columns. Delete those that you do not need.',
    'csv-no-header': 'This file has no header. Add a first row that names each column.',
    'csv-no-rows': 'This file has a header but no rows under it.',
    'csv-bad-quotes':
      'A quotation mark in row {{row}} is not closed properly, so the rows after it cannot be told apart.',
    'nothing-to-import': 'No row can be imported with these columns.',
  },
};
