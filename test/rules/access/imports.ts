export default {
  imports: {read: ['contacts.import', 'catalogue.edit']},
  importParts: {read: 'nobody'},
};
