export const en = {
  businessName: 'Business name',
  customerLanguage: "Your customers' language",
  customerLanguageHint: 'For surveys, reminders and quotes.',
  create: {
    title: 'Create your workspace',
    hint: 'Your team shares one workspace. You can change all of this later.',
    submit: 'Create workspace',
  },
  logoHint: 'On quotes, catalogues and public pages.',
  currencyHint: 'Changing the currency converts no prices.',
  haveInvite: 'I have an invite code',
  deleteAccount: 'Delete account',
  export: {
    action: 'Export all data',
    hint: 'Take a copy of every record and file, as one ZIP archive.',
  },
  records: {workspaces: 'Workspace'},
  fields: {
    country: 'Country',
    currency: 'Currency',
    timeZone: 'Time zone',
    language: 'Language',
    ownerId: 'Owner',
    deletedAt: 'Deleted',
    logoFileId: 'Logo',
  },
  refusals: {'already-an-owner': 'An account can own only one workspace.'},
};
