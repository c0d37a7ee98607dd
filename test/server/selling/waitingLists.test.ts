import {isPlanned} from '@domain/agenda/appointment';
import {setAppointmentStatus} from '@domain/agenda/commands';
import {setProductActive} from '@domain/catalogue/commands';
import {moveStock} from '@domain/inventory/commands';
import {unique} from '@domain/kernel/lists';
import {waitForSlot, waitForStock} from '@domain/selling/commands';
import {days, hours, minutes} from '@domain/time/durations';
import {toInstant} from '@domain/time/zonedTime';
import {addContact} from '@test/support/addContact';
import {approve} from '@test/support/campaigns';
import {addProduct} from '@test/support/catalogue';
import {hugo, rosa} from '@test/support/customers';
import {bookOnTuesday, chatWith, lastTo, onTuesday} from '@test/support/selling';
import {refusalOf, testShop} from '@test/support/testBackend';

const ines = {name: 'Inés Carrasco', id: '51987000108'};

describe('back in stock', () => {
  async function soldOut(customers) {
    const shop = await testShop();
    const {backend, business, whatsapp} = shop;
    const {productId, variantId, warehouseId} = await addProduct(business);
    for (const customer of customers) {
      await business.run(waitForStock, {...(await chatWith(whatsapp, customer)), variantId});
    }
    async function toldAfterAdding(qty) {
      await business.run(moveStock, {variantId, toWh: warehouseId, qty});
      await backend.settle();
      return (await whatsapp.received()).map(({to}) => to.slice(-11));
    }
    return {...shop, productId, toldAfterAdding};
  }

  test('customers are told in order, no more of them than there are units', async () => {
    const {business, productId, toldAfterAdding} = await soldOut([rosa, hugo, ines, rosa]);
    expect(await toldAfterAdding(1)).toEqual([rosa.id]);
    expect(await toldAfterAdding(1)).toEqual([rosa.id, hugo.id]);
    expect(await business.get('missedDemand', productId)).toMatchObject({
      name: 'Scarf',
      requests: 3,
      hundredths: 30000,
    });
  });

  test('nobody can wait for an archived product', async () => {
    const {business} = await testShop();
    const {productId, variantId} = await addProduct(business);
    const {id: contactId} = await addContact(business);
    await business.run(setProductActive, {productId, active: false});
    expect(await refusalOf(business.run(waitForStock, {contactId, variantId}))).toMatchObject({
      code: 'product-archived',
    });
  });

  test('past the reply window, the approved template carries the news', async () => {
    const shop = await soldOut([rosa]);
    await approve(shop, 'backInStock');
    shop.backend.clock.advance(hours(25));
    await shop.toldAfterAdding(1);
    expect(await shop.business.list('messages', {where: {direction: 'out'}})).toMatchObject([
      {status: 'sent', template: {parameters: [{text: 'Scarf'}]}},
    ]);
  });

  test('whoever has opted out, or is past the reply window, is passed over and keeps their place', async () => {
    const {backend, business, whatsapp, toldAfterAdding} = await soldOut([rosa, hugo, ines]);
    backend.clock.advance(hours(25));
    const {contactId} = await chatWith(whatsapp, rosa);
    await business.write(async ({store}) =>
      store.contacts.update(await store.contacts.require(contactId), {optOuts: ['whatsapp']}),
    );
    await chatWith(whatsapp, ines);
    expect(await toldAfterAdding(1)).toEqual([ines.id]);
    expect(await business.list('waits', {orderBy: 'createdAt'})).toMatchObject([
      {status: 'waiting', problem: 'opted-out'},
      {status: 'waiting', problem: 'window-shut'},
      {status: 'told'},
    ]);
  });
});

describe('an earlier appointment', () => {
  /** Nine o'clock is cancelled. It suits Rosa and Hugo, and Inés wants afternoons. */
  async function cancelledSlot() {
    const shop = await testShop();
    const {backend, business, whatsapp} = shop;
    const freed = await bookOnTuesday(
      business,
      {contactId: (await addContact(business)).id},
      '09:00',
    );
    for (const [customer, time, partOfDay] of [
      [rosa, '14:00', 'any'],
      [hugo, '15:00', 'morning'],
      [ines, '16:00', 'afternoon'],
    ]) {
      await business.run(waitForSlot, {
        ...(await bookOnTuesday(business, await chatWith(whatsapp, customer), time)),
        partOfDay,
      });
    }
    await business.run(setAppointmentStatus, {...freed, status: 'cancelled'});
    await backend.settle();
    const accept = async customer =>
      whatsapp.write(customer, (await whatsapp.received(customer))[0].choices[0]);
    const atNine = async () =>
      (
        await business.list('appointments', {
          where: {start: toInstant(onTuesday('09:00'), 'America/Lima')},
        })
      ).filter(isPlanned);
    return {...shop, accept, atNine};
  }

  test('the first to accept moves, the others are told, and the slot that they left is offered on', async () => {
    const {backend, whatsapp, accept, atNine} = await cancelledSlot();
    expect(await whatsapp.received(ines)).toEqual([]);
    await accept(rosa);
    await backend.settle();
    expect((await lastTo(whatsapp, rosa)).text).toMatch(/It is yours.*09:00/);
    expect((await lastTo(whatsapp, hugo)).text).toContain('already taken');
    expect((await lastTo(whatsapp, ines)).text).toMatch(/opened up.*14:00/);

    await accept(hugo);
    await backend.passTime(minutes(2));
    expect((await whatsapp.received(hugo)).slice(2)).toMatchObject([
      {text: expect.stringContaining('already taken')},
    ]);
    expect(await atNine()).toMatchObject([{contactName: rosa.name}]);
  });

  test('two customers accepting at once end with one winner', async () => {
    const {backend, whatsapp, accept, atNine} = await cancelledSlot();
    await Promise.all([accept(rosa), accept(hugo)]);
    await backend.settle();
    expect(await atNine()).toHaveLength(1);
    expect(
      (await whatsapp.received())
        .flatMap(({text}) => /It is yours|already taken/.exec(text) ?? [])
        .sort(),
    ).toEqual(['It is yours', 'already taken']);
  });

  test('waiting ends when the appointment’s own time comes', async () => {
    const {backend, business} = await cancelledSlot();
    await backend.passTime(days(17));
    expect(unique((await business.list('waits')).map(({status}) => status))).toEqual(['ended']);
  });
});
