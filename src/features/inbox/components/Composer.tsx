import {useState} from 'react';
import type {TextInputKeyPressEvent} from 'react-native';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import type {Conversation} from '@domain/inbox/conversation';
import {sendObstacle, textTooLong, windowShutsAt} from '@domain/inbox/sendingRules';
import {hours} from '@domain/time/durations';
import {useChannels} from '@features/channels/hooks/useChannels';
import {IconButton, Inline, Input, Notice, Stack, Text} from '@shared/components';
import {space, touchTarget} from '@shared/constants';
import {useFormat, useNow} from '@shared/hooks';
import {themedStyles, useIsWide} from '@shared/theme/theme';
import {useDraft} from '../hooks/useDraft';
import {useInboxText} from '../locales';
import {ToolsDespite, ToolsMenu} from './ComposerTools';

const windowWarning = hours(2);
const tallestInput = 132;

export function Composer({conversation}: {conversation: Conversation}) {
  const t = useInboxText();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const channel = useChannels().rows.find(({id}) => id === conversation.channelId);
  const obstacle = channel && sendObstacle({conversation, channel, purpose: 'reply', now});
  const timeLeft = windowShutsAt(conversation) - now;

  return (
    useMembership().can('inbox.reply') && (
      <Stack gap="sm" style={styles.composer}>
        {!obstacle && timeLeft > 0 && timeLeft < windowWarning && (
          <Text variant="meta" color="warning">
            {t('composer.windowShutsIn', {time: format.duration(timeLeft)})}
          </Text>
        )}
        {obstacle ? (
          <Notice tone="warning" text={refusalText({code: obstacle})}>
            <ToolsDespite obstacle={obstacle} conversation={conversation} />
          </Notice>
        ) : (
          <ReplyInput conversation={conversation} />
        )}
      </Stack>
    )
  );
}

function ReplyInput({conversation}: {conversation: Conversation}) {
  const t = useInboxText();
  const draft = useDraft(conversation.id);
  const hasKeyboard = useIsWide();
  const [contentHeight, setContentHeight] = useState(0);
  const tooLong = textTooLong(conversation.channelType, draft.text);
  const canSend = draft.text.trim() !== '' && !tooLong;

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const {key, shiftKey, isComposing}: Partial<KeyboardEvent> = Object(event.nativeEvent);
    if (hasKeyboard && key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      if (canSend) {
        draft.send();
      }
    }
  }

  return (
    <>
      {tooLong && (
        <Text variant="meta" color="error" role="alert">
          {refusalText(tooLong.details)}
        </Text>
      )}
      <Inline align="bottom" gap="xs">
        <ToolsMenu conversation={conversation} />
        <Stack grow>
          <Input
            multiline
            isRound
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft.text}
            onChangeText={draft.setText}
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
          onPress={draft.send}
        />
      </Inline>
    </>
  );
}

const useStyles = themedStyles(palette => ({
  composer: {
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
