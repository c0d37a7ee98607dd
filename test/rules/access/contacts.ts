export default {contacts: {read: ['contacts.view']}};
