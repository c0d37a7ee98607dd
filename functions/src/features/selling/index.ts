import * as commands from '@domain/selling/commands';
import {requirePermission} from '@server/core/commands/admit';
import {handle} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {claimAcceptance, settleAcceptanceJob} from './acceptSlot';
import {announceStockJob, countMissedDemand, noticeRestock, waitForStock} from './backInStock';
import {draftQuote} from './draftQuote';
import {noticeSlotChange, reviewSlotsJob, waitForSlot} from './earlierSlots';

const endWait = handle(commands.endWait, async ({store, actor}, {waitId}) => {
  const wait = await store.waits.require(waitId);
  requirePermission(actor, commands.permissionOfWait[wait.kind]);
  if (wait.status === 'waiting') {
    store.waits.update(wait, {status: 'ended', offers: []});
  }
});

export const sellingFeature: Feature = {
  name: 'selling',
  commands: [
    draftQuote,
    handle(commands.waitForStock, async (unit, input) => ({
      waitId: (await waitForStock(unit, input)).id,
    })),
    handle(commands.waitForSlot, async (unit, input) => ({
      waitId: (await waitForSlot(unit, input)).id,
    })),
    endWait,
  ],
  jobs: [announceStockJob, reviewSlotsJob, settleAcceptanceJob],
  reactions: [noticeRestock, countMissedDemand, noticeSlotChange],
  claimMessage: claimAcceptance,
};
