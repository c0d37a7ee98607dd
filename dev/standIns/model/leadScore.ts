import type {Line} from '@domain/assistant/commands';
import {customerTexts} from '@domain/assistant/lines';
import {sum} from '@domain/kernel/lists';
import {fold} from '@domain/search/searchKeys';
import type {Skill} from './Skill';

interface Lead {
  qualification?: object;
  messages: Line[];
  deals: {status: string}[];
}

/** Adds up points for keywords and deals. */
export const leadScore: Skill = request => {
  const {qualification, messages, deals}: Lead = JSON.parse(request.messages.at(-1)?.content ?? '');
  const texts = customerTexts(messages);
  const said = fold(texts.join(' '));
  const signs = [
    {points: 35, reason: 'Has an open deal', holds: deals.some(({status}) => status === 'open')},
    {points: 25, reason: 'Has bought before', holds: deals.some(({status}) => status === 'won')},
    {points: 20, reason: 'Stated a need or budget', holds: qualification},
    {
      points: 20,
      reason: 'Asked about buying',
      holds:
        /price|how much|buy|order|quote|stock|do you have|precio|cuanto|compr|cotiz|tienen/.test(
          said,
        ),
    },
    {points: 15, reason: 'Wants an appointment', holds: /book|appointment|cita|reserv/.test(said)},
    {
      points: 10 + Math.min(10, 2 * texts.length),
      reason: 'In touch with the business',
      holds: true,
    },
  ].filter(({holds}) => holds);
  return {
    answer: {
      score: Math.min(100, sum(signs.map(({points}) => points))),
      reasons: signs.slice(0, 3).map(({reason}) => reason),
    },
  };
};
