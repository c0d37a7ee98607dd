/** Checks a model's reply against what its tools returned. */
import {fold} from '../search/searchKeys';
import {figuresIn, type Figure} from './figures';

export const announcements = ['booking', 'cancellation'] as const;
export type Announcement = (typeof announcements)[number];

export interface Grounds {
  /** Every text and number that a tool returned. */
  returned: string[];
  /** The customer's words. A quantity may be repeated from them, but never a price, time or link. */
  said: string[];
  /** The local starts of this customer's stored appointments, and of those just cancelled. */
  appointments: Record<Announcement, string[]>;
}

const appointment =
  '(appointment|booking|fitting|session|visit|cita|reserva|turno|consulta|agendamento|horario)';
const became = '(is|has been|was|esta|quedo|queda|ha sido|fue|foi|ficou)( now| ya| all)?';
const weHave = "\\b(i|we)(['’]ve| have)?( just| now)?";

const announcing: Record<Announcement, RegExp> = {
  booking: new RegExp(
    [
      `${weHave} (booked|scheduled|rescheduled)`,
      "\\byou(['’]re| are)( now| all)? (booked|scheduled)|^\\W*(booked|agendad[oa]|reservad[oa])\\b",
      `${appointment}.{0,80}\\b${became} (booked|confirmed|scheduled|rescheduled|moved|set|(agend|reserv|confirm|program|reprogram|marc|remarc)ad[oa])\\b`,
      `${appointment} (booked|confirmed|(agend|reserv|confirm|marc)ad[oa])\\b(?! para (que|poder))`,
      '\\b(te|le|ya) (agende|reserve)\\b|\\b(he|hemos) (agendado|reservado)|\\b(agendei|marquei|remarquei)\\b',
    ].join('|'),
  ),
  cancellation: new RegExp(
    [
      `${weHave} cancell?ed|\\b(he|hemos) cancelado|\\bcancelei\\b|\\bya cancele\\b`,
      `${appointment}(.{0,80}\\b${became})? (cancell?ed|cancelad[oa])`,
    ].join('|'),
  ),
};

const keysOf = ({kind, readings}: Figure) => readings.map(reading => `${kind} ${reading}`);

/** A source's `10:00` is in the morning, and supports "from 10 to…" as well. */
function supportOf(figure: Figure): string[] {
  const [first = ''] = figure.readings;
  const hour = parseInt(first, 10);
  return figure.kind === 'time'
    ? [`time ${first}`, `number ${hour}`, `number ${hour % 12}`]
    : [...keysOf(figure), ...keysOf({...figure, kind: 'number'})];
}

function areAmong(figures: Figure[], known: Figure[]): boolean {
  const support = new Set(known.flatMap(supportOf));
  return figures.every(figure => keysOf(figure).some(key => support.has(key)));
}

/** `declared` is what the model says that it announces, which covers languages that we do not read. */
export function isGrounded(
  reply: string,
  {returned, said, appointments}: Grounds,
  declared: Announcement | null = null,
): boolean {
  const statements = reply
    .split(/(?<=[.!?])\s+(?=[\p{Lu}¿¡])|\n/u)
    .filter(sentence => !sentence.endsWith('?'));
  const isStored = (kind: Announcement) => {
    const claims = statements.filter(sentence => announcing[kind].test(fold(sentence)));
    const times = claims.flatMap(figuresIn).filter(figure => figure.kind === 'time');
    return appointments[kind].length > 0
      ? areAmong(times, appointments[kind].flatMap(figuresIn))
      : claims.length === 0 && declared !== kind;
  };
  const quantities = said.flatMap(figuresIn).filter(({kind}) => kind === 'number');
  return (
    announcements.every(isStored) &&
    areAmong(figuresIn(reply), [...returned.flatMap(figuresIn), ...quantities])
  );
}
