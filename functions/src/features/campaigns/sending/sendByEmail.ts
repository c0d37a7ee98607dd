import pLimit from 'p-limit';
import {addressOn} from '@domain/campaigns/audience';
import type {Recipient} from '@domain/campaigns/records';
import type {Contact} from '@domain/contacts/records';
import {unique} from '@domain/kernel/lists';
import type {Template} from '@domain/templates/records';
import {fillText, valuesFor} from '@domain/templates/variables';
import {minutes} from '@domain/time/durations';
import {mailBody} from '@server/core/mail/mailBody';
import type {Mail, MailOutcome} from '@server/core/mail/Mailer';
import {senderOf} from '@server/core/mail/queueMail';
import type {Scope, Unit} from '@server/core/store/Unit';
import {halt} from '../lifecycle';
import {unsubscribeLink} from '../unsubscribe';
import {claim, sendsAtOnce, type SendToAll} from './claim';

const mostAttempts = 5;
/** When this many in a row are put off, the fault is the mail server's and not theirs. */
const outageAfter = 10;

const pauseAfter = (attempts: number) => minutes(4 ** (attempts - 1));

/** The link unsubscribes whoever the mail went to, which in a test is not the contact. */
export function campaignMail(
  acting: Pick<Scope, 'workspace' | 'services'>,
  template: Template,
  contact: Contact,
  to: string,
): Mail {
  const {workspace} = acting;
  const values = valuesFor(template, {workspace, contact});
  const footer = unsubscribeLink(acting, {
    email: to,
    contactId: contact.emails.includes(to) ? contact.id : null,
  });
  return {
    to,
    subject: fillText(template.subject, values).trim(),
    unsubscribeUrl: footer.url,
    ...mailBody({business: workspace.name, text: fillText(template.body, values), footer}),
  };
}

async function record({store, now}: Unit, recipientId: string, to: string, outcome: MailOutcome) {
  const recipient = await store.campaignRecipients.get(recipientId);
  if (!recipient) {
    return;
  }
  if (outcome.result === 'accepted') {
    store.campaignRecipients.update(recipient, {status: 'sent', reason: null});
  } else if (outcome.result === 'busy') {
    const {attempts} = recipient;
    store.campaignRecipients.update(
      recipient,
      attempts < mostAttempts
        ? {status: 'waiting', dueAt: now + pauseAfter(attempts)}
        : {status: 'failed', reason: 'mail-rejected'},
    );
  } else {
    store.campaignRecipients.update(recipient, {status: 'failed', reason: outcome.failure});
    const contact =
      outcome.failure === 'address-unknown' && (await store.contacts.get(recipient.contactId));
    if (contact) {
      store.contacts.update(contact, {
        bouncedEmails: unique([...(contact.bouncedEmails ?? []), to]),
      });
    }
  }
}

export const sendByEmail: SendToAll = async (scope, {id, launchedByUid}, template, recipients) => {
  const [from, launcher] = await scope.batch(unit =>
    Promise.all([senderOf(unit), launchedByUid ? unit.store.members.get(launchedByUid) : null]),
  );
  // Nobody at the business reads the deployment's own address.
  const replyTo = from.own ? undefined : launcher?.email;
  const {mailer} = scope.services;
  let putOffInARow = 0;

  async function sendTo(recipient: Recipient) {
    const contact =
      putOffInARow < outageAfter && (await scope.batch(unit => claim(unit, recipient)));
    const to = contact && addressOn('email', contact);
    if (contact && to && mailer) {
      const outcome = await mailer.send(
        {...campaignMail(scope, template, contact, to), replyTo},
        from,
      );
      putOffInARow = outcome.result === 'busy' ? putOffInARow + 1 : 0;
      await scope.batch(unit => record(unit, recipient.id, to, outcome));
    }
  }

  const limit = pLimit(sendsAtOnce);
  await Promise.all(recipients.map(recipient => limit(sendTo, recipient)));
  if (putOffInARow >= outageAfter) {
    await scope.batch(async unit =>
      halt(unit, await unit.store.campaigns.require(id), 'mail-unavailable'),
    );
  }
};
