import {addNote} from '@domain/inbox/notes';
import type {InputOf} from '@domain/kernel/defineCommand';
import type {ComposerToolProps} from '@features/inbox/slots';
import {FormSheet, TextField} from '@shared/components';
import {useCommandForm, type Form} from '@shared/hooks';
import {useNotesText} from '../locales';

export function NoteField({form}: {form: Form<InputOf<typeof addNote>>}) {
  const t = useNotesText();
  return (
    <TextField
      form={form}
      name="text"
      label={t('records.notes')}
      hint={t('onlyTeam')}
      lines={4}
      autoFocus
    />
  );
}

export function NoteSheet({conversation: {contactId}, onClose}: ComposerToolProps) {
  const t = useNotesText();
  const form = useCommandForm(addNote, {defaults: {contactId, text: ''}, onDone: onClose});
  return (
    <FormSheet title={t('privateNote')} form={form} onClose={onClose}>
      <NoteField form={form} />
    </FormSheet>
  );
}
