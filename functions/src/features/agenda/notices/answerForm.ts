import {html} from 'hono/html';
import type {Standing} from '@domain/agenda/appointment';
import type {AppointmentTexts} from './wording';

/** Takes two taps, because a cancellation is final and a double tap on Confirm would land here. */
const renderCancelControl = (texts: AppointmentTexts) =>
  html`<details>
    <summary class="button outline">${texts.cancelOnPage}</summary>
    <p>${texts.cancelWarning}</p>
    <button name="answer" value="cancel">${texts.confirmCancel}</button>
  </details>`;

export function renderAnswerForm(
  texts: AppointmentTexts,
  standing: Standing,
  whatsappUrl: string | null,
) {
  const canConfirm = standing === 'booked';
  const canCancel = canConfirm || standing === 'confirmed';
  return html`<form method="post" class="card">
    <h1>${texts.heading}</h1>
    <p>${texts.standing[standing]}</p>
    ${canConfirm && html`<p><button name="answer" value="confirm">${texts.confirm}</button></p>`}
    ${canCancel && renderCancelControl(texts)}
    ${whatsappUrl && html`<p><a href="${whatsappUrl}" rel="noreferrer">${texts.openWhatsapp}</a></p>`}
  </form>`;
}
