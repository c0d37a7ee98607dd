import type {Variant} from '@domain/catalogue/records';
import {loseDeal, moveDeal, saveDeal, winDeal} from '@domain/deals/commands';
import {savePartner} from '@domain/deals/partners';
import {recordQuoteAnswer, saveQuote, saveTaxSettings, shareQuote} from '@domain/quotes/commands';
import {hours, minutes} from '@domain/time/durations';
import {type Person} from '../backend/Person';
import type {Sample} from './Sample';

interface Story {
  /** Someone from the inbox's sample. */
  customer: string;
  title: string;
  hoursAgo: number;
  stage: number;
  value?: string;
  /** Quantities by SKU. */
  quoted?: Record<string, number>;
  discountPct?: string;
  isReferred?: boolean;
  ending?: 'draft' | 'accepted' | 'won' | 'lost';
}

const stories: Story[] = [
  {
    customer: '51987000102',
    title: 'Gifts for a trekking group',
    hoursAgo: 600,
    stage: 3,
    quoted: {'SK-300': 14, 'AB-120': 14},
    discountPct: '10',
    isReferred: true,
    ending: 'won',
  },
  {
    customer: '51987000105',
    title: 'Team polos',
    hoursAgo: 330,
    stage: 2,
    value: '1400',
    ending: 'lost',
  },
  {
    customer: '51987000103',
    title: 'Throws for the studio',
    hoursAgo: 74,
    stage: 2,
    quoted: {'TH-GRE': 3},
    isReferred: true,
    ending: 'won',
  },
  {
    customer: '51987000102',
    title: 'Ponchos for tour guides',
    hoursAgo: 60,
    stage: 3,
    quoted: {'PN-500': 4, 'SV-MONO': 4},
    discountPct: '5',
    isReferred: true,
    ending: 'accepted',
  },
  {
    customer: '51987000103',
    title: 'Year-end client gifts',
    hoursAgo: 44,
    stage: 2,
    quoted: {'SC-GRE': 10, 'SV-MONO': 10},
  },
  {customer: '5541987650123', title: 'Sweaters to Curitiba', hoursAgo: 28, stage: 0, value: '660'},
  {
    customer: '51987000108',
    title: '40 throws for a hotel in Cusco',
    hoursAgo: 2.5,
    stage: 1,
    quoted: {'TH-GRE': 20, 'TH-CAM': 20},
    discountPct: '15',
    ending: 'draft',
  },
  {customer: '51987000109', title: 'Delivery to Surco', hoursAgo: 0.7, stage: 0, value: '289'},
];

/** The conversation of a customer who has written to the sample's WhatsApp number. */
export const chatOf = ({whatsapp}: Sample, id: string) => whatsapp.conversationWith({id, name: ''});

export async function variantOf({business}: Sample, sku: string): Promise<Variant> {
  const [variant] = await business.list('variants', {where: {sku}});
  if (!variant) {
    throw new Error(`The sample has no ${sku}`);
  }
  return variant;
}

async function play(
  sample: Sample,
  agent: Person,
  partnerId: string,
  {customer, title, hoursAgo, stage, value, quoted, discountPct, isReferred, ending}: Story,
) {
  const {backend, business} = sample;
  backend.clock.set(Date.now() - hours(hoursAgo));
  const [{id: conversationId, contactId}, stages, [warehouse]] = await Promise.all([
    chatOf(sample, customer),
    business.list('stages', {orderBy: 'order'}),
    business.list('warehouses', {orderBy: 'createdAt'}),
  ]);
  const {dealId} = await agent.run(saveDeal, {
    contactId,
    conversationId,
    title,
    value,
    partnerId: isReferred ? partnerId : null,
  });
  backend.clock.advance(minutes(10));
  await agent.run(moveDeal, {dealId, stageId: stages[stage]?.id ?? ''});

  if (quoted) {
    const lines = await Promise.all(
      Object.entries(quoted).map(async ([sku, qty]) => {
        const {id, price} = await variantOf(sample, sku);
        return {variantId: id, qty, unitPrice: price, discountPct};
      }),
    );
    const {quoteId} = await agent.run(saveQuote, {for: {dealId}, lines});
    if (ending !== 'draft') {
      await agent.run(shareQuote, {quoteId});
    }
    backend.clock.advance(minutes(25));
    if (ending === 'accepted' || ending === 'won') {
      await agent.run(recordQuoteAnswer, {quoteId, answer: 'accepted'});
    }
  }
  if (ending === 'won') {
    await agent.run(winDeal, {dealId, warehouseId: warehouse?.id});
  } else if (ending === 'lost') {
    await agent.run(loseDeal, {dealId, reason: 'Bought elsewhere'});
  }
}

export async function seedSales(sample: Sample) {
  const {business, agent, secondAgent} = sample;
  await business.run(saveTaxSettings, {
    legalName: 'Casa Alpaca Tejidos S.A.C.',
    taxId: '20600000017',
    defaultRate: '18',
    pricesIncludeTax: true,
    terms: 'Half on acceptance and half on delivery. Delivery in Lima takes two working days.',
  });
  await business.run(savePartner, {name: 'Lucía Vega Interiores', commissionPct: '5'});
  const {partnerId} = await business.run(savePartner, {
    name: 'Andes Trail Tours',
    commissionPct: '8',
  });
  for (const [index, story] of stories.entries()) {
    await play(sample, index % 2 === 0 ? agent : secondAgent, partnerId, story);
  }
}
