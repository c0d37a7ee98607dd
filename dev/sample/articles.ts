import type {InputOf} from '@domain/kernel/defineCommand';
import type {saveArticle} from '@domain/knowledge/commands';

export const sampleArticles: InputOf<typeof saveArticle>[] = [
  {
    title: 'Discounts that agents may give',
    category: 'Team',
    body: 'You may take **10%** off without asking, to make up for a late or faulty order.\n\nTrade orders get 15% off from 30 units. Anything more needs Valeria’s approval.',
  },
  {
    title: 'Stores and opening hours',
    category: 'Our stores',
    visibility: 'public',
    body: 'Both stores are open from Monday to Saturday, and closed on Sunday.\n\n- **Miraflores:** 10:00 to 20:00\n- **Barranco:** 10:00 to 18:00\n\nYou can book a fitting at either store by sending us a message.',
  },
  {
    title: 'Ways to pay',
    category: 'Orders',
    visibility: 'public',
    body: 'You can pay by credit or debit card, bank transfer, Yape or Plin. The stores also take cash.\n\nFor an invoice, send us your RUC and company name on the day that you buy.',
  },
  {
    title: 'Washing and storing alpaca',
    category: 'Care',
    visibility: 'public',
    body: 'Alpaca needs washing only once or twice a season, and never in a machine.\n\n## To wash it\n\n1. Soak it for five minutes in cold water with a mild shampoo.\n2. Rinse it, and press the water out without wringing.\n3. Dry it flat, away from the sun.\n\n> Heat shrinks the fibre, so keep it out of the dryer.\n\nStore it folded, with cedar or lavender against moths.',
  },
  {
    title: 'Returns and exchanges',
    category: 'Orders',
    visibility: 'public',
    body: 'You can return or exchange anything unworn within **30 days**. Bring it to either store with your receipt.\n\nWe refund your money in the way that you paid, within five working days. If the size is wrong or a seam is faulty, we exchange or mend it free of charge.',
  },
  {
    title: 'Delivery times and prices',
    category: 'Orders',
    visibility: 'public',
    body: 'We deliver in Lima and ship to the rest of Peru and abroad. Orders placed before 14:00 leave the same day.\n\n| Where | Takes | Costs |\n| --- | --- | --- |\n| Lima | Same day | S/ 12 |\n| Rest of Peru | 2 to 4 days | S/ 20 |\n| Abroad | 8 to 10 days | S/ 85 |',
  },
];
