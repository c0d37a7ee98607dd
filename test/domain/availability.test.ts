import fc from 'fast-check';
import {freeSlots, isWithinHours, overlap} from '@domain/agenda/availability';
import {days, minutes} from '@domain/time/durations';

const shifts = [0, 1, 2, 3, 4, 5, 6].flatMap(weekday => [
  {weekday, from: '00:00', to: '04:00'},
  {weekday, from: '09:00', to: '13:00'},
]);
const clockChanges = [
  ['Europe/Madrid', '2027-03-27'],
  ['Europe/Madrid', '2027-10-30'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-04'],
];

test('around any clock change, every free slot is within hours and overlaps nothing', () => {
  const offsets = fc.array(fc.tuple(fc.nat(4000), fc.integer({min: 5, max: 120})), {maxLength: 4});
  fc.assert(
    fc.property(
      fc.constantFrom(...clockChanges),
      offsets,
      fc.integer({min: 5, max: 90}),
      ([zone, date], taken, durationMin) => {
        const within = {start: Date.parse(date), end: Date.parse(date) + days(3)};
        const busy = taken.map(([from, length]) => ({
          start: within.start + minutes(from),
          end: within.start + minutes(from + length),
        }));
        const slots = freeSlots({shifts, busy, within, durationMin, zone}).map(start => ({
          start,
          end: start + minutes(durationMin),
        }));
        expect(slots.length).toBeGreaterThan(0);
        expect(
          slots.filter(
            slot => !isWithinHours(shifts, slot, zone) || busy.some(each => overlap(each, slot)),
          ),
        ).toEqual([]);
      },
    ),
    {numRuns: 40},
  );
});
