/** A customer confirms or cancels, with a button in the chat or on the page that a mail links to. */
import type {RequestHandler, Router} from 'express';
import {standingOf, type Appointment} from '@domain/agenda/appointment';
import type {CustomerMessage, FeatureHost} from '@server/core/Feature';
import {limitRate} from '@server/core/http/limitRate';
import {sendNotFound, sendPage} from '@server/core/http/publicPage';
import {obstacleTo} from '@server/core/messaging/deliver';
import {queueMessage} from '@server/core/messaging/queueMessage';
import type {Unit} from '@server/core/store/Unit';
import {setStatus} from '../booking';
import {renderAnswerForm} from './answerForm';
import {answerLinks, answers, readChoiceId, type Answer} from './answers';
import {getWhatsappUrl} from './whatsappUrl';
import {getAppointmentTexts} from './wording';

/** Applies `answer` unless `revision` is stale or the appointment is closed, and returns its state. */
function applyAnswer(
  unit: Unit,
  appointment: Appointment,
  revision: number,
  answer: Answer | undefined,
) {
  const before = standingOf(appointment, revision, unit.now);
  const isOpen = before === 'booked' || before === 'confirmed';
  const after =
    answer && isOpen
      ? setStatus(unit, appointment, answer === 'confirm' ? 'confirmed' : 'cancelled')
      : appointment;
  return {
    standing: standingOf(after, revision, unit.now),
    texts: getAppointmentTexts(unit.workspace, after),
  };
}

export async function claimAnswer(unit: Unit, {contact, conversation, content}: CustomerMessage) {
  const tapped = readChoiceId(content.choiceId);
  const appointment = tapped && (await unit.store.appointments.get(tapped.appointmentId));
  if (!tapped || appointment?.contactId !== contact.id) {
    return false;
  }
  const {standing, texts} = applyAnswer(unit, appointment, tapped.revision, tapped.answer);
  // Afterwards, because it is this very message that opens the reply window.
  unit.afterCommit(({batch}) =>
    batch(async later => {
      const current = await later.store.conversations.require(conversation.id);
      if (!(await obstacleTo(later, current, {purpose: 'notice'}))) {
        await queueMessage(later, current, {
          purpose: 'notice',
          content: {text: texts.standing[standing]},
        });
      }
    }),
  );
  return true;
}

export function answerPageRoutes(router: Router, {database}: FeatureHost) {
  const showPage: RequestHandler<{token: string}> = async ({method, params, body}, response) => {
    const link = await answerLinks.open(database, params.token);
    const answer = method === 'POST' ? answers.find(each => each === body?.answer) : undefined;
    const result = await link?.scope.batch(async unit => {
      const appointment = await unit.store.appointments.get(link.subject.appointmentId);
      return appointment && applyAnswer(unit, appointment, link.subject.revision, answer);
    });
    if (!link || !result) {
      return sendNotFound(response);
    }
    const {standing, texts} = result;
    const whatsappUrl = await link.scope.batch(getWhatsappUrl);
    return sendPage(response, link.scope, {
      title: texts.title,
      body: renderAnswerForm(texts, standing, whatsappUrl),
    });
  };
  router.route(answerLinks.path).all(limitRate(60)).get(showPage).post(showPage);
}
