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

/** Telling everyone means reading the team, which a webhook leaves to a timer. */
export function watchWait(unit: Unit, conversation: Conversation) {
  const {id, assigneeUid} = conversation;
  if (!assigneeUid && unit.actor.kind === 'customer') {
    schedule(unit, announceWaitingJob, {conversationId: id}, {at: unit.now, key: id});
  } else {
    emailLater(unit, conversation);
  }
}

export const announceWaitingJob = whileWaiting(
  'notifications.announceWaiting',
  async (unit, conversation) => {
    if (!conversation.assigneeUid && conversation.unread > 0) {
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
