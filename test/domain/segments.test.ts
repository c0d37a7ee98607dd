import {blankContact} from '@domain/contacts/records';
import {meetsRules, readRules} from '@domain/segments/rules';

const fields = [
  {id: 'orders', name: 'Orders', type: 'number', choices: []},
  {id: 'size', name: 'Size', type: 'choice', choices: ['S', 'M']},
  {id: 'birthday', name: 'Birthday', type: 'date', choices: []},
];
const contact = {
  ...blankContact('csv', Date.UTC(2026, 4, 2, 3)),
  names: 'Inés Peña',
  phones: ['+51987000201'],
  tags: ['VIP', 'hotel'],
  customFields: {orders: 10, size: 'M'},
};
const rulesOf = (field, op, value) => readRules([{field, op, value}], fields, 'PE');

test.each([
  ['names', 'contains', 'PENA', true],
  ['tags', 'eq', 'vip', true],
  ['tags', 'eq', 'vi', false],
  ['phones', 'eq', '987 000 201', true],
  ['phones', 'contains', '+51', true],
  ['custom.orders', 'gt', '9,5', true],
  ['custom.orders', 'lt', '10', false],
  ['custom.size', 'in', ['s', 'm'], true],
  ['custom.birthday', 'lt', '2030-01-01', false],
  ['createdAt', 'eq', '2026-05-01', true],
  ['leadScore', 'eq', '0', true],
  ['source', 'in', ['manual', 'inbound'], false],
])('%s %s %j is %s', (field, op, value, expected) =>
  expect(meetsRules(contact, rulesOf(field, op, value), 'America/Lima')).toBe(expected),
);

test('a rule that cannot be evaluated is refused', () => {
  expect(() => rulesOf('custom.gone', 'eq', 'x')).toThrow('invalid-value');
  expect(() => rulesOf('names', 'gt', 'x')).toThrow('invalid-value');
  expect(() => rulesOf('leadScore', 'gt', 'high')).toThrow('not-a-number');
});
