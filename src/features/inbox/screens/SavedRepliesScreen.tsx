import {useCallback, useState} from 'react';
import {
  deleteSavedReply,
  firstNameVariable,
  saveSavedReply,
  type SavedReply,
} from '@domain/inbox/savedReplies';
import {
  Button,
  FloatingButton,
  FormSheet,
  noMatches,
  PagedList,
  RecordRow,
  Screen,
  SearchBar,
  TextField,
  Tile,
} from '@shared/components';
import {useCommandAction, useCommandForm, useSearch} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useInboxText} from '../locales';

export function SavedRepliesScreen() {
  const t = useInboxText();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<Partial<SavedReply> | null>(null);
  const replies = useSearch('savedReplies', typed, {orderBy: 'sortName'});
  const add = {label: t('saved.add'), onPress: () => setEditing({})};
  const renderRow = useCallback(
    (reply: SavedReply) => (
      <RecordRow
        leading={<Tile icon="bookmark" />}
        title={reply.name}
        subtitle={reply.text}
        onPress={() => setEditing(reply)}
      />
    ),
    [],
  );
  return (
    <Screen title={t('saved.title')}>
      <SearchBar value={typed} onChangeText={setTyped} />
      <PagedList
        list={replies}
        renderRow={renderRow}
        empty={
          typed
            ? noMatches()
            : {icon: 'bookmark', title: t('saved.empty'), hint: t('saved.emptyHint'), action: add}
        }
      />
      {replies.rows.length > 0 && <FloatingButton {...add} />}
      {editing && <SavedReplySheet reply={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

function SavedReplySheet({
  reply: {id, name = '', text = ''},
  onClose,
}: {
  reply: Partial<SavedReply>;
  onClose(): void;
}) {
  const t = useInboxText();
  const common = useCommonText();
  const form = useCommandForm(saveSavedReply, {
    defaults: {replyId: id ?? null, name, text},
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t(id ? 'records.savedReplies' : 'saved.add')}
      form={form}
      onClose={onClose}
      below={id ? <DeleteButton replyId={id} onDone={onClose} /> : null}>
      <TextField form={form} name="name" label={common('fields.name')} />
      <TextField
        form={form}
        name="text"
        label={common('fields.text')}
        hint={t('saved.variableHint', {variable: firstNameVariable})}
        lines={5}
      />
    </FormSheet>
  );
}

function DeleteButton({replyId, onDone}: {replyId: string; onDone(): void}) {
  const t = useInboxText();
  const label = useCommonText()('delete');
  const remove = useCommandAction(deleteSavedReply, {
    confirm: {
      title: t('saved.delete'),
      message: t('saved.deleteHint'),
      confirmLabel: label,
      isDestructive: true,
    },
    onDone,
  });
  return (
    <Button
      variant="caution"
      label={label}
      isBusy={remove.isBusy}
      onPress={() => remove.run({replyId})}
    />
  );
}
