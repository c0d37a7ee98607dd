/** What customers send, delivered as providers do: at least once, and in any order. */
import {DirectLine} from '@dev/customers/DirectLine';
import type {Line} from '@dev/customers/Line';
import {WhatsappLine} from '@dev/customers/WhatsappLine';
import type {Delivery} from '@dev/standIns/Deliveries';
import type {Dice} from './Dice';
import type {Customer, Shop} from './openShop';

const mostTries = 8;

async function untilAcknowledged(request: () => Promise<Response>) {
  for (let tries = 1; ; tries++) {
    const response = await request();
    await response.arrayBuffer();
    if (response.ok) {
      return;
    }
    if (response.status !== 500 || tries === mostTries) {
      throw new Error(`A delivery was answered with ${response.status}`);
    }
  }
}

/** Stamps the message with the present time. Each call of the result delivers it. */
export function write(shop: Shop, customer: Customer, text: string) {
  const request = customer.write(text);
  return async () => {
    await untilAcknowledged(request);
    shop.acknowledged.messages.set(text, customer);
  };
}

function receiptsOf(line: Line, delivery: Delivery, dice: Dice): object[] {
  if (line instanceof WhatsappLine) {
    return [1, 2].map(() => line.statusOf(delivery, dice.pick(['sent', 'delivered', 'read'])));
  }
  return line instanceof DirectLine ? [line.echoOf(delivery)] : [];
}

/** The statuses and echoes of what the shop has sent since this was last asked. */
export async function newReceipts({lines, receipted}: Shop, dice: Dice) {
  const steps: (() => Promise<void>)[] = [];
  for (const line of lines) {
    for (const delivery of await line.received()) {
      if (!receipted.has(delivery.providerId)) {
        receipted.add(delivery.providerId);
        steps.push(
          ...receiptsOf(line, delivery, dice).map(
            payload => () => untilAcknowledged(() => line.post(payload)),
          ),
        );
      }
    }
  }
  return steps;
}
