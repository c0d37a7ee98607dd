import {tasks, taskShares} from './agents';
import {write} from './customers';
import type {Dice} from './Dice';
import type {Shop} from './openShop';

export type Step = () => Promise<unknown>;

/** In every text that anyone types, so that one which reaches a log is found. */
export const privateWord = 'confidential';

const mostPerVisit = 15;
const slotsOnOffer = 100;

async function inOrder(steps: Step[]) {
  for (const step of steps) {
    await step();
  }
}

interface Plan {
  shop: Shop;
  messages: number;
  dice: Dice;
  startedAt: number;
  /** Puts a step off until the next round, by when newer messages have arrived. */
  postpone(step: Step): void;
}

/** In a visit, a customer writes a few messages while agents act on the first. */
export function planVisits({shop, messages, dice, startedAt, postpone}: Plan): Step[] {
  const arrivals = {
    once: (deliver: Step) => deliver(),
    twiceAtOnce: (deliver: Step) => Promise.all([deliver(), deliver()]),
    late: async (deliver: Step) => postpone(deliver),
    againLater: (deliver: Step) => deliver().then(() => postpone(deliver)),
  };
  const nextArrival = dice.deck({once: 15, twiceAtOnce: 2, late: 2, againLater: 1});
  const nextChannel = dice.deck({
    whatsapp: 3,
    instagram: 2,
    messenger: 2,
    webchat: 2,
    telegram: 1,
    social_comments: 1,
  });
  const nextCustomer = new Map(
    [...shop.customersByChannel].map(([type, customers]) => [type, dice.inTurns(customers)]),
  );
  const nextTask = dice.deck(taskShares);
  const freeSlots = dice.shuffled([...Array(slotsOnOffer).keys()]);
  const takeSlot = () => freeSlots.pop()!;
  let texts = 0;
  const newText = () => `About the scarf, ${privateWord} number ${++texts}`;

  function planVisit(count: number): Step {
    const customer = nextCustomer.get(nextChannel())!();
    const opening = newText();
    const rest = Array.from({length: count - 1}, () => ({
      text: newText(),
      arrive: arrivals[nextArrival()],
    }));
    const order = dice.shuffled([...rest.keys()]);
    const work = Array.from({length: 1 + dice.below(3)}, () =>
      tasks[nextTask()]({shop, dice, newText, takeSlot, startedAt}),
    );

    return async () => {
      await write(shop, customer, opening)();
      const [prompt] = await shop.business.list('messages', {where: {text: opening}, limit: 1});
      const written = rest.map(({text}) => write(shop, customer, text));
      await Promise.all([
        inOrder(order.map(index => () => rest[index].arrive(written[index]))),
        inOrder(work.map(task => () => task(prompt))),
      ]);
    };
  }

  const visits: Step[] = [];
  for (let left = messages; left > 0;) {
    const count = Math.min(left, 1 + dice.below(mostPerVisit));
    visits.push(planVisit(count));
    left -= count;
  }
  return visits;
}
