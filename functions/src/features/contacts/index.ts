import type {Feature} from '@server/core/Feature';
import {contactCommands} from './contactCommands';
import {clearFieldJob, deleteCustomField, saveCustomField} from './customFields';
import {deleteContactJob} from './deleteContact';
import {findDuplicates, keepApart} from './duplicates';
import {exportContacts} from './exportContacts';
import {followRenames, renameJob} from './followRenames';
import {importContacts} from './importContacts';
import {updateKeyCounts} from './keyCounts';
import {finishMergeJob} from './mergeContacts';

export const contactsFeature: Feature = {
  name: 'contacts',
  commands: [
    ...contactCommands,
    saveCustomField,
    deleteCustomField,
    findDuplicates,
    keepApart,
    exportContacts,
    ...importContacts.commands,
  ],
  jobs: [renameJob, finishMergeJob, deleteContactJob, clearFieldJob, ...importContacts.jobs],
  reactions: [followRenames, updateKeyCounts],
};
