import type {Appointment} from '@domain/agenda/appointment';
import {signedLinks} from '@server/core/http/signedLinks';

export const answers = ['confirm', 'cancel'] as const;
export type Answer = (typeof answers)[number];

/** The appointment as the customer was told of it. */
export interface Asked {
  appointmentId: string;
  revision: number;
}

export const answerLinks = signedLinks<Asked>('booking');

export const choiceIdOf = (answer: Answer, {id, revision}: Appointment) =>
  `booking:${answer}:${id}:${revision}`;

export function readChoiceId(choiceId = ''): (Asked & {answer: Answer}) | null {
  const [, said, appointmentId, revision] =
    /^booking:(\w+):([A-Za-z0-9]{1,64}):(\d+)$/.exec(choiceId) ?? [];
  const answer = answers.find(each => each === said);
  return answer && appointmentId ? {answer, appointmentId, revision: Number(revision)} : null;
}
