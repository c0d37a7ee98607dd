import {generateKeyPair} from 'node:crypto';
import {promisify} from 'node:util';
import * as commands from '@domain/campaigns/commands';
import {
  checkedRecord,
  emailDomainId,
  recordsToPublish,
  statusAfterCheck,
  type DnsRecord,
} from '@domain/campaigns/emailDomain';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import {hours} from '@domain/time/durations';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {defineJob, schedule, type JobDefinition} from '@server/core/jobs/defineJob';
import type {OwnSender, ResolveTxt} from '@server/core/mail/Mailer';
import {ownSenderId} from '@server/core/mail/queueMail';
import {readSecret, writeSecret} from '@server/core/secrets/storedSecrets';
import {react, type Scope, type Unit} from '@server/core/store/Unit';
import {notifyAllWho} from '@server/core/team/notify';

interface Dependencies {
  resolveTxt: ResolveTxt;
  spfMechanism?: string;
}

const keySecretId = 'mail-key';
const checkInterval = hours(12);
const absenceCodes: unknown[] = ['ENOTFOUND', 'ENODATA'];

/** Mail is signed and sent from the domain for exactly as long as it is verified. */
const followVerification = react('emailDomains', async ({before, after}, unit) => {
  const dkim =
    after?.status === 'verified' ? await readSecret<OwnSender['dkim']>(unit, keySecretId) : null;
  if (after && dkim) {
    writeSecret(unit, ownSenderId, {address: after.email, dkim} satisfies OwnSender);
  } else {
    unit.store.secrets.discard(ownSenderId);
  }
  if (before?.status === 'verified' && after?.status === 'failed') {
    await notifyAllWho(unit, 'admin.emailDomain', {
      topic: 'admin',
      kind: 'emailDomainFailed',
      values: {domain: after.domain},
      link: '/admin/email-domain',
    });
  }
});

async function newKey() {
  const {publicKey, privateKey} = await promisify(generateKeyPair)('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: {type: 'spki', format: 'der'},
    privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
  });
  // A selector of its own lets two workspaces share a domain.
  return {
    privateKey,
    publicKey: publicKey.toString('base64'),
    selector: `hilanda${newId().slice(0, 6).toLowerCase()}`,
  };
}

export function emailDomainFeature({resolveTxt, spfMechanism}: Dependencies): Feature {
  /** Null when DNS gave no answer, which says nothing about the record. */
  const lookUp = (record: DnsRecord) =>
    resolveTxt(record.name).then(
      found =>
        checkedRecord(
          record,
          found.map(pieces => pieces.join('')),
          spfMechanism,
        ),
      (error: NodeJS.ErrnoException) =>
        absenceCodes.includes(error.code) ? checkedRecord(record, []) : null,
    );

  /** Says whether DNS answered. */
  async function check(scope: Scope) {
    const asked = await scope.batch(({store}) => store.emailDomains.get(emailDomainId));
    const answers = await Promise.all(asked?.records.map(lookUp) ?? []);
    const records = answers.filter(answer => answer !== null);
    const isAnswered = records.length === answers.length;
    await scope.transact(async unit => {
      const domain = await unit.store.emailDomains.get(emailDomainId);
      if (domain) {
        checkLater(unit);
      }
      if (isAnswered && domain?.records.every(({name}, index) => name === records[index]?.name)) {
        unit.store.emailDomains.update(domain, {
          records,
          status: statusAfterCheck(domain.status, records),
          checkedAt: unit.now,
        });
      }
    });
    return isAnswered;
  }

  const checkJob: JobDefinition<object> = defineJob({kind: 'emailDomain.check', run: check});
  const checkLater = (unit: Unit) =>
    schedule(unit, checkJob, {}, {key: emailDomainId, at: unit.now + checkInterval});

  const setDomain = handleInSteps(commands.setEmailDomain, async ({commit}, {email}) => {
    const domain = email.slice(email.indexOf('@') + 1);
    const {privateKey, ...key} = await newKey();
    await commit(async unit => {
      const {emailDomains} = unit.store;
      const existing = await emailDomains.get(emailDomainId);
      if (existing?.domain === domain) {
        emailDomains.update(existing, {email});
        return;
      }
      emailDomains.put(existing, {
        id: emailDomainId,
        domain,
        email,
        status: 'pending',
        checkedAt: null,
        records: recordsToPublish(domain, {...key, spfMechanism}),
      });
      writeSecret(unit, keySecretId, {
        domainName: domain,
        keySelector: key.selector,
        privateKey,
      } satisfies OwnSender['dkim']);
      checkLater(unit);
    });
  });

  const checkNow = handleInSteps(commands.checkEmailDomain, async scope => {
    if (!(await check(scope))) {
      throw new Refusal('dns-unavailable');
    }
  });

  const removeDomain = handle(commands.removeEmailDomain, async ({store}) => {
    store.emailDomains.remove(await store.emailDomains.require(emailDomainId));
    store.secrets.discard(keySecretId);
  });

  return {
    name: 'emailDomain',
    commands: [setDomain, checkNow, removeDomain],
    jobs: [checkJob],
    reactions: [followVerification],
  };
}
