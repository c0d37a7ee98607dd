import {wordsOf} from '../search/searchKeys';
import {longestLine} from './commands';
import {rolesOf} from './wordRoles';

/** A pattern over the roles of a clause's words, in which each name matches one word. */
const phrase = (pattern: string) =>
  new RegExp(pattern.replace(/[a-z]+/gi, '(?:<$&>)').replace(/\s/g, ''), 'g');

/** Unknown words are allowed where people put adjectives and curses. */
const filler = '(real | other | want | pass)';
const somebody = `(to | a){0,5} ${filler}{0,2} (agent | person)`;

const declined = phrase(
  `(not (want | to){1,3} | not | past to?) (talk | pass me | passMe) ${somebody} agent? | agent goods | not want ${somebody} agent?`,
);

const requests = [
  `talk me? ${filler}{0,2} (to | a) ${somebody}`,
  '(?<! a) talk (real | other)? (agent | person)',
  `(pass (to | other)? me | me pass | passMe) other? ${somebody}`,
  'pass (to | a){1,3} (real | other)? agent',
  'want (me | to | a){0,3} (real | other)? agent',
  'please to a? real? agent | want a? please to a? real? person',
  '(want | available) (me | to | a){0,3} other? (real person | person to? real)',
  'want (me | to | a){0,3} (a other)? person please* $',
  '(agent | person) (to | other other) talk (to | $)',
  'attend (to | a){0,3} real? agent | attend (to | a){1,3} person | me attend person',
  '(agent | person) (apart | other)? (me attend | attend me | attend $)',
  'available a? real? agent | agent available',
  'not (want | to){1,3} (talk to)? a? other? bot',
  '^ (please | to | a)* (other? real (agent | person) | agent+ person? | person to? real) (please | to)* $',
].map(phrase);

/**
 * Whether the text plainly asks for a person, in English, Spanish or Portuguese. Naming a person
 * is not enough, and neither is asking how to reach a department.
 */
export function asksForPerson(text: string): boolean {
  return text
    .slice(-longestLine)
    .replace(/['’]/g, '')
    .replace(/\b(am i|can not)\b/gi, words => words.replace(' ', ''))
    .split(/[.,;:!?\n]+/)
    .map(clause =>
      wordsOf(clause)
        .flatMap(rolesOf)
        .map(role => `<${role}>`)
        .join('')
        .replace(declined, '<apart>'),
    )
    .some(roles => requests.some(request => roles.search(request) >= 0));
}
