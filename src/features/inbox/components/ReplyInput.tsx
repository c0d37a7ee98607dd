import {useState} from 'react';
import type {TextInputKeyPressEvent} from 'react-native';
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

const tallestInput = 132;

export function ReplyInput({conversation, now}: {conversation: Conversation; now: Instant}) {
  const t = useInboxText();
  const draft = useDraft(conversation.id);
  const typing = useTypingSignal(conversation.id);
  const hasKeyboard = useIsWide();
  const [contentHeight, setContentHeight] = useState(0);
  // Only the agent changes this, so that words meant for one person never turn public by themselves.
  const [isPrivate, setIsPrivate] = useState(false);
  const refusal =
    isPrivate && !canReplyPrivately(conversation, now)
      ? {code: 'no-private-reply'}
      : textTooLong(carrierOf(conversation, isPrivate), draft.text)?.details;
  const canSend = draft.text.trim() !== '' && !refusal;

  function type(text: string) {
    draft.setText(text);
    typing.set(text !== '');
  }

  function send() {
    draft.send(isPrivate ? {isPrivateReply: true} : {});
    typing.set(false);
  }

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const {key, shiftKey, isComposing}: Partial<KeyboardEvent> = Object(event.nativeEvent);
    if (hasKeyboard && key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      if (canSend) {
        send();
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
            isSelected={!isPrivate}
            onPress={() => setIsPrivate(false)}
          />
          <Chip
            icon="lock"
            label={t('privateReply')}
            isSelected={isPrivate}
            onPress={() => setIsPrivate(true)}
          />
        </ChipGroup>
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
            onChangeText={type}
            onKeyPress={sendOnEnter}
            onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
            style={{
              height: Math.min(tallestInput, Math.max(touchTarget, draft.text ? contentHeight : 0)),
            }}
          />
        </Stack>
        <IconButton
          filled
          icon="send"
          label={t('composer.send')}
          disabled={!canSend}
          onPress={send}
        />
      </Inline>
    </>
  );
}
