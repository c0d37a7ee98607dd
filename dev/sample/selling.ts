import {isPlanned} from '@domain/agenda/appointment';
import {placeHold} from '@domain/inventory/commands';
import {waitForSlot, waitForStock} from '@domain/selling/commands';
import {days, hours, minutes} from '@domain/time/durations';
import {addDays, toLocalDate} from '@domain/time/zonedTime';
import {playChat} from './inbox';
import {chatOf, variantOf} from './sales';
import type {Sample} from './Sample';

const shopper = {name: 'Camila Ferrer', id: '51987000131'};
const waiting = {name: 'Teresa Molina', id: '51987000132'};

export async function seedSelling(sample: Sample) {
  const {backend, business, agent, whatsapp} = sample;
  const wish = async (customerId: string, sku: string, qty: number) => ({
    contactId: (await chatOf(sample, customerId)).contactId,
    variantId: (await variantOf(sample, sku)).id,
    qty,
  });

  await playChat(sample, whatsapp, agent, {
    customer: waiting,
    startedAgo: hours(4),
    script: [
      'Is the scarf still available in indigo?',
      '>It sold out yesterday, Teresa. We will write as soon as it is back.',
    ],
  });
  await agent.run(waitForStock, await wish(waiting.id, 'SC-IND', 1));
  await agent.run(waitForStock, await wish('5541987650123', 'SC-IND', 2));
  await agent.run(waitForStock, await wish('51987000105', 'CA-MOS-M', 1));
  await playChat(sample, whatsapp, agent, {
    customer: shopper,
    startedAgo: minutes(20),
    script: ['Hi! 2 black polos in M, a dozen AB-120 and one camel cardigan, please'],
  });

  backend.clock.reset();
  const {timeZone} = await business.get('workspaces', business.workspaceId);
  await agent.run(placeHold, {
    ...(await wish('51987000101', 'SC-TER', 1)),
    until: `${addDays(toLocalDate(Date.now(), timeZone), 2)}T19:00`,
  });
  const later = await business.list('appointments', {where: {start: {gt: Date.now() + days(1)}}});
  for (const {id} of later.filter(isPlanned).slice(-2)) {
    await agent.run(waitForSlot, {appointmentId: id});
  }
}
