import type {Conversation} from '@domain/inbox/conversation';
import {Timeline} from '@features/timeline/components/Timeline';
import {useTimeline} from '@features/timeline/hooks/useTimeline';
import {Text} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useInboxText} from '../locales';
import {OpenChannelContext} from './OpenChannelContext';
import {QueuedReplies} from './QueuedReplies';

export function Thread({
  conversation: {id, contactId, channelId, status, survey, snoozedUntil},
}: {
  conversation: Conversation;
}) {
  const t = useInboxText();
  const format = useFormat();
  const timeline = useTimeline(contactId);
  return (
    <OpenChannelContext value={channelId}>
      <Timeline
        timeline={timeline}
        newestAt="bottom"
        besideNewest={
          <>
            <QueuedReplies conversationId={id} stored={timeline.rows.map(entry => entry.record)} />
            {snoozedUntil ? (
              <Text variant="meta" color="secondary" align="center">
                {t('snooze.note', {time: format.dayAndTime(snoozedUntil)})}
              </Text>
            ) : null}
            {status === 'closed' && (
              <Text variant="meta" color="secondary" align="center">
                {t(survey === 'skipped' ? 'closedWithoutSurvey' : 'closedNote')}
              </Text>
            )}
          </>
        }
      />
    </OpenChannelContext>
  );
}
