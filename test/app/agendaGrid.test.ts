import {getLane} from '@features/agenda/services/gridLayout';

test('a no-show shares its column only with the appointment booked over it', () => {
  const appointments = [
    {id: 'noShow', status: 'no_show', start: 0, end: 60},
    {id: 'replacement', status: 'booked', start: 30, end: 60},
    {id: 'adjacent', status: 'booked', start: 60, end: 90},
  ];
  const column = {appointments: appointments.map(item => ({item}))};
  expect(appointments.map(item => getLane(item, column))).toEqual(['left', 'right', 'full']);
});
