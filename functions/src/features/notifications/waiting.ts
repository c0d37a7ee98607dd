/** Tells the team about customers whom nobody has answered. */
import {conversationLink, type Conversation} from '@domain/inbox/conversation';
import {mostWaitingEmailsPerHour, waitBeforeEmailMinutes} from '@domain/notifications/records';
import {waitingEmail} from '@domain/notifications/waitingEmail';
import {hours, minutes} from '@domain/time/durations';
import {defineJob, schedule} from '@server/core/jobs/defineJob';
import {mailBody} from '@server/core/mail/mailBody';
import {queueMail} from '@server/core/mail/queueMail';
import {spend} from '@server/core/store/allowances';
import type {Unit} from '@server/core/store/Unit';
import {loadMembership} from '@server/core/team/loadMembership';
import {membersWho} from '@server/core/team/members';
import {notifyAllWho} from '@server/core/team/notify';

export const waitsForTeam = ({tray, waitingSince, aiEnabled}: Conversation) =>
  tray === 'open' && Boolean(waitingSince) && !aiEnabled;

export const newsOf = (conversation: Conversation) => ({
  values: {customer: conversation.contactName},
  link: conversationLink(conversation),
});

/** For the assistant, in the unit in which it gives a conversation up. */
export const announceHandoff = (unit: Unit, conversation: Conversation) =>
  notifyAllWho(unit, 'inbox.reply', {
    ...newsOf(conversation),
    topic: 'handoffs',
    kind: 'conversation-handed-off',
  });

const whileWaiting = (
  kind: string,
  act: (unit: Unit, conversation: Conversation) => Promise<void>,
) =>
  defineJob<{conversationId: string}>({
    kind,
    run: ({batch}, {conversationId}) =>
      batch(async unit => {
        const conversation = await unit.store.conversations.get(conversationId);
        if (conversation && waitsForTeam(conversation)) {
          await act(unit, conversation);
        }
      }),
  });

const emailLater = (unit: Unit, {id}: Conversation) =>
  schedule(
    unit,
    emailWaitingJob,
    {conversationId: id},
    {at: unit.now + minutes(waitBeforeEmailMinutes), key: id},
  );

/** Reading the team would slow a webhook down, so a timer does that. */
export function watchWait(unit: Unit, conversation: Conversation) {
  const {id} = conversation;
  if (unit.actor.kind === 'customer') {
    schedule(unit, announceWaitingJob, {conversationId: id}, {at: unit.now, key: id});
  } else {
    emailLater(unit, conversation);
  }
}

/** Unassigns the conversation if its assignee was removed, disabled or lost `inbox.reply`. */
async function clearUnavailableAssignee({store}: Unit, conversation: Conversation) {
  if (!conversation.assigneeUid) {
    return conversation;
  }
  const membership = await loadMembership(store, conversation.assigneeUid);
  return membership?.permissions.includes('inbox.reply')
    ? conversation
    : store.conversations.update(conversation, {assigneeUid: null});
}

export const announceWaitingJob = whileWaiting(
  'notifications.announceWaiting',
  async (unit, conversation) => {
    const {assigneeUid, unread} = await clearUnavailableAssignee(unit, conversation);
    if (!assigneeUid && unread > 0) {
      await notifyAllWho(unit, 'inbox.reply', {
        ...newsOf(conversation),
        topic: 'messages',
        kind: 'new-message',
      });
    }
    emailLater(unit, conversation);
  },
);

export const emailWaitingJob = whileWaiting(
  'notifications.emailWaiting',
  async (unit, conversation) => {
    const {store, workspace, services} = unit;
    const {assigneeUid, contactName} = conversation;
    const settings = services.mailer
      ? await store.notificationSettings.find({where: {emailsWhenWaiting: true}})
      : [];
    const wanting = settings.map(({uid}) => uid).filter(uid => !assigneeUid || uid === assigneeUid);
    const members = wanting.length > 0 ? await membersWho(unit, 'inbox.reply') : [];
    const {subject, text, button} = waitingEmail(contactName, workspace.language);
    const action = {label: button, url: services.publicUrl + conversationLink(conversation)};
    for (const {uid, email} of members.filter(
      member => member.email && wanting.includes(member.uid),
    )) {
      if (
        await spend(unit, {
          key: `waiting-email/${uid}`,
          most: mostWaitingEmailsPerHour,
          per: hours(1),
        })
      ) {
        queueMail(unit, {
          to: email,
          subject,
          ...mailBody({business: workspace.name, text, action}),
        });
      }
    }
  },
);
