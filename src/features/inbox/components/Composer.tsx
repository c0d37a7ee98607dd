import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import type {Conversation} from '@domain/inbox/conversation';
import {sendObstacle, windowShutsAt} from '@domain/inbox/sendingRules';
import {hours} from '@domain/time/durations';
import {useChannels} from '@features/channels/hooks/useChannels';
import {Notice, Stack, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useFormat, useNow} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {useColleaguesReplying} from '../hooks/usePresence';
import {useInboxText} from '../locales';
import {ToolsDespite} from './ComposerTools';
import {ReplyInput} from './ReplyInput';

const windowWarning = hours(2);

export function Composer({conversation}: {conversation: Conversation}) {
  const t = useInboxText();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const replying = useColleaguesReplying(conversation.id);
  const channel = useChannels().rows.find(({id}) => id === conversation.channelId);
  const obstacle = channel && sendObstacle({conversation, channel, purpose: 'reply', now});
  const timeLeft = windowShutsAt(conversation) - now;
  return (
    useMembership().can('inbox.reply') && (
      <Stack gap="sm" style={styles.composer}>
        {replying.length > 0 && (
          <Text variant="label" color="primary" role="status" style={styles.remark}>
            {t('composer.replying', {count: replying.length, names: replying.join(', ')})}
          </Text>
        )}
        {!obstacle && timeLeft > 0 && timeLeft < windowWarning && (
          <Text variant="meta" color="warning" style={styles.remark}>
            {t('composer.windowShutsIn', {time: format.duration(timeLeft)})}
          </Text>
        )}
        {obstacle ? (
          <Notice tone="warning" text={refusalText({code: obstacle})}>
            <ToolsDespite obstacle={obstacle} conversation={conversation} />
          </Notice>
        ) : (
          <ReplyInput conversation={conversation} now={now} />
        )}
      </Stack>
    )
  );
}

const useStyles = themedStyles(palette => ({
  composer: {
    padding: space.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  remark: {paddingHorizontal: space.sm},
}));
