import type {Backend} from '@dev/backend/Backend';
import {addWebchat, ChatVisitor} from '@dev/customers/ChatVisitor';
import type {Line} from '@dev/customers/Line';
import {connectLine} from '@dev/customers/lineFor';
import {saveAiSettings} from '@domain/assistant/commands';
import {sources, tones} from '@domain/assistant/records';
import {saveCampaign} from '@domain/campaigns/commands';
import {channelTypes} from '@domain/channels/channelTypes';
import {saveWarehouse} from '@domain/inventory/commands';
import {newId} from '@domain/kernel/newId';
import {people, readyTemplate, segmentOf} from '@test/support/campaigns';
import {addProduct} from '@test/support/catalogue';

export type Shop = Awaited<ReturnType<typeof openShop>>;

export interface Customer {
  name: string;
  /** Writes a message now, and gives the request that delivers it, which may be made many times. */
  write(text: string): () => Promise<Response>;
  visitor?: ChatVisitor;
}

const onLine = (line: Line, {names, phones: [phone]}): Customer => ({
  name: `${phone.slice(1)} on ${line.channel.type}`,
  write(text) {
    const payload = line.messageFrom({name: names, id: phone.slice(1)}, text);
    return () => line.post(payload);
  },
});

function inChat(chatUrl: string, {names}, address: string): Customer {
  const visitor = new ChatVisitor(chatUrl, address);
  return {
    name: `${names} on webchat`,
    visitor,
    write(text) {
      const id = newId();
      return () => visitor.write(text, {id, name: names});
    },
  };
}

/** The mail stand-in puts the first off every time, and refuses the second. */
const mailboxOf = (index: number) => ['greylisted', 'unknown'][index] ?? `person${index}`;

/** A business with all six channels, two agents, two warehouses, and a draft campaign of each kind. */
export async function openShop(
  backend: Backend,
  size: {audience: number; customersPerChannel: number},
) {
  const business = await backend.createBusiness();
  const colleague = await business.addMember(await backend.createPerson({name: 'Andrés Soto'}), [
    'inbox.view',
    'inbox.reply',
    'inbox.close',
    'agenda.book',
    'inventory.move',
  ]);
  const lines: Line[] = [];
  for (const type of channelTypes.filter(each => each !== 'webchat')) {
    lines.push(await connectLine(backend, business, type));
  }
  const whatsapp = lines.find(({channel}) => channel.type === 'whatsapp')!;
  const chatUrl = await addWebchat(business);
  await business.run(saveAiSettings, {
    tone: tones[0],
    allowedSources: [...sources],
    startsOn: ['telegram'],
  });

  const products = [
    await addProduct(business, {name: 'Scarf', stock: 10}),
    await addProduct(business, {name: 'Poncho', stock: 3}),
  ];
  const {warehouseId} = await business.run(saveWarehouse, {name: 'Back room'});

  const audience = people(size.audience).map((person, index) => ({
    ...person,
    emails: [`${mailboxOf(index)}@example.com`],
  }));
  const segmentId = await segmentOf({backend, business}, audience);
  const campaignIds: string[] = [];
  for (const channel of ['whatsapp', 'email'] as const) {
    const templateId = await readyTemplate({backend, business, whatsapp}, channel);
    const {campaignId} = await business.run(saveCampaign, {
      name: 'Sale',
      channel,
      channelId: whatsapp.channel.id,
      templateId,
      segmentId,
    });
    campaignIds.push(campaignId);
  }

  // So those who write on WhatsApp are also being sent the campaigns.
  const writers = audience.slice(0, size.customersPerChannel);
  return {
    business,
    agents: [business, colleague],
    lines,
    campaignIds,
    variantIds: products.map(({variantId}) => variantId),
    warehouseIds: [products[0].warehouseId, warehouseId],
    mailboxes: audience.flatMap(({emails}) => emails),
    customersByChannel: new Map([
      ...lines.map(
        line => [line.channel.type, writers.map(person => onLine(line, person))] as const,
      ),
      // Enough that none comes twice: the chat's rate limit runs by the real clock.
      ['webchat', audience.map((person, index) => inChat(chatUrl, person, `2001:db8:${index}::1`))],
    ]),
    /** What the server said that it had taken. */
    acknowledged: {
      /** Who wrote each text. */
      messages: new Map<string, Customer>(),
      replies: new Set<string>(),
      bookings: new Set<string>(),
      movements: new Set<string>(),
    },
    /** The provider's ids of the deliveries that have had their receipts. */
    receipted: new Set<string>(),
  };
}
