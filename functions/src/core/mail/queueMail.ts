import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import type {MailFailure, OutgoingMail} from '@domain/mail/records';
import {defineJob, enqueue} from '../jobs/defineJob';
import {readSecret} from '../secrets/storedSecrets';
import {spend} from '../store/allowances';
import type {Unit} from '../store/Unit';
import type {Mail, OwnSender} from './Mailer';

/** The secret that holds an `OwnSender`. It exists only while the workspace's domain is verified. */
export const ownSenderId = 'mail-sender';

export const senderOf = async (unit: Unit) => ({
  name: unit.workspace.name,
  own: await readSecret<OwnSender>(unit, ownSenderId),
});

/** How many of the wanted emails fit in what is left of today's cap. */
export const spendMailAllowance = (unit: Unit, wanted = 1) =>
  spend(unit, {key: 'mail', most: unit.services.mailer?.dailyCap ?? 0}, wanted);

/** Sends the mail, at most once, after the unit has committed. */
export function queueMail(
  unit: Unit,
  mail: Mail,
  origin: OutgoingMail['origin'] = null,
): OutgoingMail {
  if (!unit.services.mailer) {
    throw new Refusal('mail-not-set-up');
  }
  const id = newId();
  enqueue(unit, sendMailJob, {mailId: id});
  return unit.store.outgoingMail.create({
    id,
    sealed: unit.services.vault.seal(mail, id),
    status: 'pending',
    failure: null,
    origin,
  });
}

const finished = (failure: MailFailure | null) =>
  ({status: failure ? 'failed' : 'sent', failure, sealed: ''}) as const;

async function claim(unit: Unit, mailId: string) {
  const {store, services} = unit;
  const record = await store.outgoingMail.get(mailId);
  if (record?.status === 'sending') {
    store.outgoingMail.update(record, finished('outcome-unknown'));
  } else if (record?.status === 'pending') {
    const [granted, from] = await Promise.all([spendMailAllowance(unit), senderOf(unit)]);
    store.outgoingMail.update(record, granted ? {status: 'sending'} : finished('mail-cap-reached'));
    return granted ? {mail: services.vault.open(record.sealed, mailId) as Mail, from} : null;
  }
  return null;
}

export const sendMailJob = defineJob<{mailId: string}>({
  kind: 'mail.send',
  async run({batch, services: {mailer}, isLastAttempt}, {mailId}) {
    const claimed = await batch(unit => claim(unit, mailId));
    if (!claimed || !mailer) {
      return;
    }
    const outcome = await mailer.send(claimed.mail, claimed.from);
    await batch(async ({store: {outgoingMail}}) => {
      const record = await outgoingMail.require(mailId);
      if (outcome.result === 'busy') {
        outgoingMail.update(
          record,
          isLastAttempt ? finished('mail-rejected') : {status: 'pending'},
        );
      } else {
        outgoingMail.update(record, finished(outcome.result === 'failed' ? outcome.failure : null));
      }
    });
    if (outcome.result === 'busy') {
      throw new Error(outcome.reason);
    }
  },
});
