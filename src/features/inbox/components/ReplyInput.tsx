import {useState} from 'react';
import {StyleSheet, type TextInputKeyPressEvent} from 'react-native';
import {refusalText} from '@core/i18n/pooledText';
import {canReplyPrivately, carrierOf} from '@domain/inbox/comments';
import type {Conversation} from '@domain/inbox/conversation';
import {textTooLong} from '@domain/inbox/sendingRules';
import type {Instant} from '@domain/kernel/fields';
import {Chip, ChipGroup, IconButton, Inline, Input, Stack, Text} from '@shared/components';
import {touchTarget} from '@shared/constants';
import {useIsWide} from '@shared/theme/theme';
import {useDraft} from '../hooks/useDraft';
import {useTypingSignal} from '../hooks/usePresence';
import {useInboxText} from '../locales';
import {ToolsMenu} from './ComposerTools';

export function ReplyInput({conversation, now}: {conversation: Conversation; now: Instant}) {
  const t = useInboxText();
  const draft = useDraft(conversation.id);
  const typing = useTypingSignal(conversation.id);
  const hasKeyboard = useIsWide();
  // A restored draft may have been written as a private reply, so it has no default audience.
  const [audience, setAudience] = useState<'public' | 'private' | null>(
    conversation.lastComment && draft.text ? null : 'public',
  );
  const isPrivate = audience === 'private';
  const refusal =
    isPrivate && !canReplyPrivately(conversation, now)
      ? {code: 'no-private-reply'}
      : textTooLong(carrierOf(conversation, isPrivate), draft.text)?.details;
  const canSend = draft.text.trim() !== '' && audience !== null && !refusal;

  function updateDraft(text: string) {
    draft.setText(text);
    typing.set(text !== '');
  }

  function sendDraft() {
    draft.send(isPrivate ? {isPrivateReply: true} : {});
    typing.set(false);
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const {key, shiftKey, isComposing}: Partial<KeyboardEvent> = Object(event.nativeEvent);
    if (hasKeyboard && key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      if (canSend) {
        sendDraft();
      }
    }
  }

  return (
    <>
      {conversation.lastComment && (
        <ChipGroup label={t('composer.audience')}>
          <Chip
            icon="globe"
            label={t('publicReply')}
            isSelected={audience === 'public'}
            onPress={() => setAudience('public')}
          />
          <Chip
            icon="lock"
            label={t('privateReply')}
            isSelected={isPrivate}
            onPress={() => setAudience('private')}
          />
        </ChipGroup>
      )}
      {audience === null && (
        <Text variant="meta" color="secondary">
          {t('composer.chooseAudience')}
        </Text>
      )}
      {refusal && (
        <Text variant="meta" color={draft.text ? 'error' : 'secondary'} role="alert">
          {refusalText(refusal)}
        </Text>
      )}
      <Inline align="bottom" gap="xs">
        <ToolsMenu conversation={conversation} isTextOnly={isPrivate} />
        <Stack grow>
          <Input
            multiline
            isRound
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft.text}
            onChangeText={updateDraft}
            onKeyPress={sendOnEnter}
            style={styles.input}
          />
        </Stack>
        <IconButton
          filled
          icon="send"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  // No fixed height: a multiline input grows with its content up to `maxHeight`.
  input: {minHeight: touchTarget, maxHeight: 132},
});
