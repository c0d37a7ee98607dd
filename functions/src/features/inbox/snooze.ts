import * as commands from '@domain/inbox/commands';
import {conversationLink} from '@domain/inbox/conversation';
import {Refusal} from '@domain/kernel/Refusal';
import {days} from '@domain/time/durations';
import {handle} from '@server/core/commands/handle';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {notify} from '@server/core/team/notify';

export const snoozeConversation = handle(
  commands.snoozeConversation,
  async (unit, {conversationId, until}) => {
    const {store, now, actor} = unit;
    const conversation = await store.conversations.require(conversationId);
    if (conversation.status === 'closed') {
      throw new Refusal('conversation-closed');
    }
    if (until !== null) {
      if (until <= now || until > now + days(commands.longestSnoozeDays)) {
        throw new Refusal('snooze-out-of-range', {
          field: 'until',
          values: {limit: commands.longestSnoozeDays},
        });
      }
      schedule(
        unit,
        wakeConversationJob,
        {conversationId, snoozedByUid: actor.uid},
        {at: until, key: conversationId},
      );
    }
    store.conversations.update(conversation, {snoozedUntil: until});
  },
);

/** A message from either side, or closing, ends a snooze early and leaves this nothing to do. */
export const wakeConversationJob = defineJob<{conversationId: string; snoozedByUid: string}>({
  kind: 'inbox.wake',
  run: ({batch}, {conversationId, snoozedByUid}) =>
    batch(async unit => {
      const conversation = await unit.store.conversations.get(conversationId);
      if (conversation?.snoozedUntil && conversation.snoozedUntil <= unit.now) {
        unit.store.conversations.update(conversation, {snoozedUntil: null});
        notify(unit, conversation.assigneeUid ?? snoozedByUid, {
          topic: 'assignments',
          kind: 'snooze-ended',
          values: {customer: conversation.contactName},
          link: conversationLink(conversation),
        });
      }
    }),
});
