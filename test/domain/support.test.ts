import fc from 'fast-check';
import {sampleArticles} from '@dev/sample/articles';
import {indexArticles} from '@domain/knowledge/articleIndex';
import {createSlug} from '@domain/knowledge/knowledgeBase';
import {markdown, summariseArticle} from '@domain/knowledge/markdown';
import {
  dueAtOf,
  priorities,
  slaAfter,
  slaOrderOf,
  slaStateOf,
  slaStates,
} from '@domain/tickets/sla';
import {hours} from '@domain/time/durations';

describe('the SLA clock', () => {
  const step = fc.record({
    priority: fc.constantFrom(...priorities),
    isDone: fc.boolean(),
    wait: fc.nat(hours(8)),
  });
  const life = fc.array(step, {minLength: 1, maxLength: 5});

  function live([{priority, wait: createdAt}, ...changes], onChange = (..._seen) => {}) {
    let now = createdAt;
    return changes.reduce(
      (before, change) => {
        const after = slaAfter(before, change, (now += change.wait));
        onChange(before, after, now);
        return after;
      },
      {
        priority,
        createdAt,
        dueAt: dueAtOf({createdAt, priority}),
        breached: false,
        resolvedAt: null,
      },
    );
  }

  test('counts from creation, and never forgets a missed deadline', () => {
    fc.assert(
      fc.property(life, steps => {
        live(steps, (before, after, now) => {
          expect(after.dueAt - before.createdAt).toBe(
            hours({urgent: 1, high: 4, normal: 24, low: 72}[after.priority]),
          );
          expect(
            after.breached || !(before.breached || slaStateOf(before, now) === 'breached'),
          ).toBe(true);
        });
      }),
    );
  });

  test('the stored order keeps each group together at any later time', () => {
    fc.assert(
      fc.property(fc.array(life), fc.integer({min: hours(40), max: hours(90)}), (lives, now) => {
        const groups = lives
          .map(steps => live(steps))
          .sort((a, b) => slaOrderOf(a) - slaOrderOf(b))
          .map(clock => slaStates.indexOf(slaStateOf(clock, now)));
        expect(groups).toEqual(groups.toSorted());
      }),
    );
  });
});

describe('article search', () => {
  const english = () =>
    indexArticles(
      sampleArticles.map(article => ({...article, id: article.title})),
      'en',
    );
  const spanish = indexArticles(
    [
      {
        id: 'returns',
        title: 'Cambios y devoluciones',
        body: 'Tienes 30 días para cambiar una prenda sin usar.',
      },
      {
        id: 'delivery',
        title: 'Envíos',
        body: 'Enviamos a todo el país. La entrega demora de dos a cuatro días.',
      },
      {id: 'invoices', title: 'Facturación', body: 'Emitimos la factura el mismo día del pago.'},
    ],
    'es',
  );

  test.each([
    ['can I get my money back?', 'Returns and exchanges'],
    ['how long does shipping take', 'Delivery times and prices'],
    ['are you open on sundays', 'Stores and opening hours'],
    ['my sweater shrinked in the drier', 'Washing and storing alpaca'],
    ['exchnge', 'Returns and exchanges'],
  ])('%j finds %j', (question, id) => expect(english().search(question)[0].id).toBe(id));

  test.each([
    ['¿cuanto demoran los envios?', 'delivery'],
    ['quiero hacer una DEVOLUCION', 'returns'],
    ['me pueden facturar', 'invoices'],
  ])('%j finds %j', (question, id) => expect(spanish.search(question)[0].id).toBe(id));

  test.each(['', '???', 'what is the zzyzx', 'constructor __proto__'])(
    '%j finds nothing',
    question => expect(english().search(question)).toEqual([]),
  );

  test('an index that was changed ranks as a fresh one does', () => {
    const index = english();
    index.put({id: 'extra', title: 'Gift cards', body: 'Pay with a gift card in either store.'});
    index.put({id: 'extra', title: 'Vouchers', body: 'A voucher pays for anything.'});
    expect(index.search('gift')).toEqual([]);
    index.remove('extra');
    const idsFrom = searched => searched.search('pay in the store').map(({id}) => id);
    expect(idsFrom(index)).toEqual(idsFrom(english()));
  });
});

test.each([
  '<script>alert(1)</script>',
  '<img src=x onerror=alert(1)>',
  '[x](javascript:alert(1))',
  '[x](JaVa&#115;cript:alert(1))',
  '<javascript:alert(1)>',
  '[x](data:text/html,hi)',
  '[x][y]\n\n[y]: vbscript:run',
])('%j stays text in an article', body => {
  expect(markdown.render(body).replace(/<\/?p>/g, '')).not.toContain('<');
});

test('a long slug ends at a whole word', () => {
  expect(createSlug('How to claim the warranty on brake pads, clutch kits and other parts')).toBe(
    'how-to-claim-the-warranty-on-brake-pads-clutch-kits-and',
  );
});

test('an excerpt omits headings and tables', () => {
  const body = '# Warranty\n\nKeep the invoice.\n\n| Part | Months |\n|-|-|\n| Pads | 6 |';
  expect(summariseArticle({body}).excerpt).toBe('Keep the invoice.');
});
