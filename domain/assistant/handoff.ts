import type {Message} from '../inbox/message';
import type {Instant} from '../kernel/fields';
import {wordsOf} from '../search/searchKeys';
import {minutes} from '../time/durations';
import {asksForPerson} from './asksForPerson';

export type HandoffReason =
  | 'person'
  | 'emergency'
  | 'unsure'
  | 'noSource'
  | 'unfounded'
  | 'loop'
  | 'voice'
  | 'undelivered'
  | 'cap'
  | 'failure';

const emergency = new RegExp(
  `\\b(${[
    '(is|it s|its|have|having) an emergency$|medical emergency|(es|tengo|e|tenho) u[nm]a emergencia|this is an emergency',
    'can( ?t|not) breathe|no pued[eo] respirar|nao cons(igo|egue) respirar',
    'chest pains?|heart attack|dolor (de|en el) pecho|dor no peito|infarto',
    'ambulanc(e|ia)|overdosed?|sobredosis|unconscious|inconsciente',
    'kill myself|suicid\\w+|quiero morir|me matar|gas leak|fuga de gas|vazamento de gas',
  ].join('|')})\\b`,
);

/** What calls for a person whatever a model would say. The model catches the subtler cases. */
export function plainHandoff(texts: readonly string[]): HandoffReason | null {
  if (texts.some(text => emergency.test(wordsOf(text).join(' ')))) {
    return 'emergency';
  }
  return [...texts, texts.join(' ')].some(asksForPerson) ? 'person' : null;
}

const mostRepeats = 2;
const fastestPace = {replies: 12, within: minutes(5)};

/** Whether the assistant keeps saying one thing, or trades messages at the pace of another bot. */
export function isLooping(
  history: readonly Pick<Message, 'author' | 'text' | 'createdAt'>[],
  reply: string,
  now: Instant,
): boolean {
  const own = history.filter(({author}) => author === 'ai');
  return (
    own.slice(-mostRepeats).filter(({text}) => text === reply).length === mostRepeats ||
    own.filter(({createdAt}) => createdAt > now - fastestPace.within).length >= fastestPace.replies
  );
}
