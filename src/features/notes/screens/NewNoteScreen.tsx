import type {ScreenProps} from '@core/features/screens';
import {addNote} from '@domain/inbox/notes';
import {Button, Card, FormScreen} from '@shared/components';
import {useCommandForm, useDisclosure} from '@shared/hooks';
import {NoteField} from '../components/NoteSheet';
import {VoiceNoteSheet} from '../components/VoiceNoteSheet';
import {useNotesText} from '../locales';

export function NewNoteScreen({route, navigation}: ScreenProps<'NewNote'>) {
  const t = useNotesText();
  const {contactId} = route.params;
  const recorder = useDisclosure();
  const form = useCommandForm(addNote, {
    defaults: {contactId, text: ''},
    onDone: () => navigation.goBack(),
  });

  function finishRecording() {
    recorder.close();
    if (!form.isDirty) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('privateNote')} form={form}>
      <Card>
        <NoteField form={form} />
      </Card>
      <Button variant="outline" icon="mic" label={t('voiceNote')} onPress={recorder.open} />
      {recorder.isOpen && (
        <VoiceNoteSheet contactId={contactId} onSaved={finishRecording} onClose={recorder.close} />
      )}
    </FormScreen>
  );
}
