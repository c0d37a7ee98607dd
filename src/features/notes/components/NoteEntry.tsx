import {useFileUrl} from '@core/files/useFileUrl';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {deleteNote, mayDeleteNote, retryTranscription, type Note} from '@domain/inbox/notes';
import {AudioPlayer} from '@features/inbox/components/message/AudioPlayer';
import {TimelineCard} from '@features/timeline/components/TimelineCard';
import {Button, IconButton, Text} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useNotesText} from '../locales';

export function NoteEntry({record: note}: {record: Note}) {
  const t = useNotesText();
  const common = useCommonText();
  const {member, role, can} = useMembership();
  const {nameOf} = useTeam();
  const {id: noteId, text, fromVoice, authorUid, createdAt} = note;
  const remove = useCommandAction(deleteNote, {
    confirm: {
      title: t('deleteQuestion'),
      message: t('deleteHint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
  });
  const title =
    authorUid === 'system' || authorUid === 'assistant'
      ? t(`automatic.${authorUid}`)
      : t('by', {name: nameOf(authorUid) ?? common('formerMember')});
  const mayDelete =
    can('inbox.reply') && mayDeleteNote(note, {uid: member.uid, permissions: role.permissions});
  return (
    <TimelineCard
      icon={fromVoice ? 'mic' : 'edit-3'}
      tone="warning"
      title={title}
      text={text}
      at={createdAt}
      action={
        mayDelete && (
          <IconButton
            icon="trash-2"
            color="secondary"
            label={t('delete')}
            disabled={remove.isBusy}
            onPress={() => remove.run({noteId})}
          />
        )
      }>
      {fromVoice && <Recording note={note} />}
    </TimelineCard>
  );
}

function Recording({
  note: {id: noteId, audioFileId, transcription, transcriptionFailure = ''},
}: {
  note: Note;
}) {
  const t = useNotesText();
  const {can} = useMembership();
  const retry = useCommandAction(retryTranscription);
  const hasFailed = transcription === 'failed';
  return (
    <>
      <AudioPlayer url={useFileUrl(audioFileId)} />
      {transcription === 'pending' && (
        <Text variant="meta" color="secondary">
          {t('transcribing')}
        </Text>
      )}
      {hasFailed && (
        <Text variant="meta" color="secondary">
          {t('notTranscribed', {reason: refusalText({code: transcriptionFailure})})}
        </Text>
      )}
      {hasFailed && can('inbox.reply') && (
        <Button
          variant="outline"
          icon="refresh-cw"
          label={t('transcribeAgain')}
          isBusy={retry.isBusy}
          onPress={() => retry.run({noteId})}
        />
      )}
    </>
  );
}
