import {useCommand} from '@core/commands/useCommand';
import type {LocalFile} from '@core/device/Media';
import {addVoiceNote, longestVoiceNote} from '@domain/inbox/notes';
import type {Instant} from '@domain/kernel/fields';
import {seconds} from '@domain/time/durations';
import {AudioPlayer, stopwatch} from '@features/inbox/components/message/AudioPlayer';
import {useUploadOnce} from '@features/inbox/hooks/useUploadOnce';
import type {ComposerToolProps} from '@features/inbox/slots';
import {Button, Sheet, Text} from '@shared/components';
import {useAction, useFormat, useNow} from '@shared/hooks';
import {useRecorder} from '../hooks/useRecorder';
import {useNotesText} from '../locales';

export function VoiceNoteTool({conversation, onClose}: ComposerToolProps) {
  return <VoiceNoteSheet contactId={conversation.contactId} onSaved={onClose} onClose={onClose} />;
}

export function VoiceNoteSheet({
  contactId,
  onSaved,
  onClose,
}: {
  contactId: string;
  onSaved(): void;
  onClose(): void;
}) {
  const t = useNotesText();
  const format = useFormat();
  const {startedAt, recorded, isBusy, start, stop} = useRecorder(longestVoiceNote);
  const upload = useUploadOnce('voiceNote');
  const add = useCommand(addVoiceNote);
  const save = useAction(async (file: LocalFile) => add({contactId, fileId: await upload(file)}), {
    onDone: onSaved,
  });
  return (
    <Sheet
      title={t('voiceNote')}
      hasUnsavedInput={Boolean(startedAt ?? recorded)}
      onClose={onClose}>
      <Text color="secondary">{t('voiceHint', {limit: format.duration(longestVoiceNote)})}</Text>
      {recorded && <AudioPlayer url={recorded.uri} />}
      {recorded && (
        <Button label={t('saveVoice')} isBusy={save.isBusy} onPress={() => save.run(recorded)} />
      )}
      {startedAt ? (
        <>
          <Elapsed since={startedAt} />
          <Button variant="danger" icon="square" label={t('stop')} isBusy={isBusy} onPress={stop} />
        </>
      ) : (
        <Button
          variant={recorded ? 'outline' : 'primary'}
          icon="mic"
          label={t(recorded ? 'recordAgain' : 'record')}
          isBusy={isBusy}
          disabled={save.isBusy}
          onPress={start}
        />
      )}
    </Sheet>
  );
}

function Elapsed({since}: {since: Instant}) {
  return (
    <Text variant="greeting" align="center" role="timer">
      {stopwatch(useNow(seconds(0.25)) - since)}
    </Text>
  );
}
