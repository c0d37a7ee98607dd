import type {Transporter} from 'nodemailer';
import {seconds} from '@domain/time/durations';
import type {Mailer, MailOutcome} from '@server/core/mail/Mailer';
import type {Settings} from '@server/settings';

/** One-click unsubscribe counts only when the signature covers both of its headers. */
const signedHeaders =
  'From:Reply-To:To:Subject:Date:Message-ID:MIME-Version:Content-Type:List-Unsubscribe:List-Unsubscribe-Post';

const unsubscribeHeaders = (url: string) => ({
  'List-Unsubscribe': {prepared: true, value: `<${url}>`},
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
});

function outcomeOf(error: unknown): MailOutcome {
  const {
    code,
    responseCode,
    response = '',
    syscall,
    message = '',
  }: {
    code?: string;
    responseCode?: number;
    response?: string;
    syscall?: string;
    message?: string;
  } = Object(error);
  const neverStarted =
    syscall === 'connect' ||
    ['EAUTH', 'EDNS', 'ETLS'].includes(code ?? '') ||
    /^(Connection timeout|Greeting never received)/.test(message);
  if (neverStarted || (responseCode && responseCode < 500)) {
    return {result: 'busy', reason: `The mail server did not take it (${responseCode ?? code})`};
  }
  if (!responseCode) {
    return {result: 'failed', failure: 'outcome-unknown'};
  }
  return {
    result: 'failed',
    failure: /\b5\.1\.1\b/.test(response) ? 'address-unknown' : 'mail-rejected',
  };
}

/** Null when the deployment names no mail server. */
export function createSmtpMailer({
  SMTP_URL: url,
  MAIL_FROM: address,
  MAIL_DAILY_CAP: dailyCap,
}: Settings): Mailer | null {
  if (!url || !address) {
    return null;
  }
  let transport: Promise<Transporter> | undefined;
  const connect = async () => {
    const options = new URL(url);
    options.searchParams.set('connectionTimeout', String(seconds(15)));
    options.searchParams.set('socketTimeout', String(seconds(45)));
    return (await import('nodemailer')).createTransport(options.href);
  };

  return {
    dailyCap,
    async send({to, unsubscribeUrl, ...mail}, {name, own}) {
      try {
        await (
          await (transport ??= connect())
        ).sendMail({
          ...mail,
          // As objects, so that nothing in them is parsed as a further address.
          from: {name, address: own?.address ?? address},
          to: {name: '', address: to},
          headers: unsubscribeUrl ? unsubscribeHeaders(unsubscribeUrl) : undefined,
          dkim: own ? {...own.dkim, headerFieldNames: signedHeaders} : undefined,
        });
        return {result: 'accepted'};
      } catch (error) {
        return outcomeOf(error);
      }
    },
  };
}
