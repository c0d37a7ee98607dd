import {rankByWords} from '@domain/selling/matching';
import {mayBeOrder, quantityIn} from '@domain/selling/orderText';

test.each([
  ['2 polos', 2],
  ['x3', 3],
  ['a dozen', 12],
  ['two dozen', 24],
  ['half a dozen', 6],
  ['media docena de gorros', 6],
  ['una chalina', 1],
  ['1,200 units', 1200],
  ['polos', null],
  ['2 in size 38', null],
])('the quantity in %j is %s', (text, qty) => {
  expect(quantityIn(text)).toBe(qty);
});

describe('matching words to variants', () => {
  const variants = [
    'Polo · Black / M',
    'Polo · Black / L',
    'Polo · White / M',
    'Chompa · Negro / S',
    'Wool scarf',
    'Andean beanie',
    'Pantalón · Azul',
  ].map((name, index) => ({name, sku: `AB-12${index}`}));

  test.each([
    ['black polos in M', 'Polo · Black / M', true],
    ['large black polo', 'Polo · Black / L', true],
    ['chompas negras talla S', 'Chompa · Negro / S', true],
    ['scarves', 'Wool scarf', true],
    ['beanies', 'Andean beanie', true],
    ['pantalones azules', 'Pantalón · Azul', true],
    ['ab122', 'Polo · White / M', true],
    ['black polo', 'Polo · Black / M', false],
    ['red scarf', 'Wool scarf', false],
    ['umbrella', undefined, false],
  ])('%j means %j, certain: %s', (text, name, certain) => {
    const {ranked, isCertain} = rankByWords(text, variants);
    expect([ranked[0]?.name, isCertain]).toEqual([name, certain]);
  });
});

test.each([
  '2 black polos',
  'Quiero la chalina gris',
  'Hi! A dozen AB-120, please',
  'AB-120 3',
  'polo negro x2',
  '1,200 bolts',
  'Quiero 2 polos con factura',
  'I’d like to order the grey scarf for Friday at 3',
  'We run a hotel in Cusco and need 40 throws for the rooms.',
  'I bought a scarf last year. Now I want two beanies',
])('%j is offered for quoting', text => {
  expect(mayBeOrder({text})).toBe(true);
});

test.each([
  'Good morning!',
  '5',
  '5, lovely service',
  'RUC 20601234567',
  'Has my order left yet?',
  'Order 1234 has not arrived',
  'Can I come at 3 tomorrow?',
  'Is 10:30 free?',
  'Llego en 10 minutos',
  'Hola, necesito una factura por mi compra de ayer',
  'Quiero hablar con una persona',
  'I want to book an appointment',
  'My card was charged twice for one poncho',
  'How much is the mustard one?',
])('%j is not offered for quoting', text => {
  expect(mayBeOrder({text})).toBe(false);
});
