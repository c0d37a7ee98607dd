import type {EmailDomain} from '@domain/campaigns/emailDomain';
import type {Template} from '@domain/templates/records';
import type {Backend} from '../backend/Backend';
import type {WhatsappLine} from '../customers/WhatsappLine';

export const postToMeta = ({standIns}: Backend, path: string, body: object) =>
  fetch(`${standIns.url}/meta/${path}`, {
    method: 'POST',
    headers: {Authorization: 'Bearer EAA-meta', 'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  });

/** Gives Meta's verdict, such as `APPROVED`, `REJECTED` or `PAUSED`, and sends its webhook. */
export async function reviewAsMeta(
  backend: Backend,
  line: WhatsappLine,
  {providerId, providerName, language}: Template,
  event: string,
  reason = 'NONE',
) {
  await postToMeta(backend, `${providerId}/review`, {event, reason});
  const notice = {
    event,
    reason,
    message_template_id: Number(providerId),
    message_template_name: providerName,
    message_template_language: language,
  };
  await line.post(line.change(notice, 'message_template_status_update'));
}

export const publishTxt = ({standIns}: Backend, name: string, records: string[]) =>
  standIns.call('PUT', `/dns/${name}`, {records});

export const publishRecords = (backend: Backend, {records}: EmailDomain, isPublished = true) =>
  Promise.all(
    records.map(({name, value}) => publishTxt(backend, name, isPublished ? [value] : [])),
  );
