/** What agents do. Each task throws its dice when it is planned, so that timing changes no choice. */
import type {Person} from '@dev/backend/Person';
import {saveAppointment, setAppointmentStatus} from '@domain/agenda/commands';
import {closeConversation, sendReply} from '@domain/inbox/commands';
import type {Message} from '@domain/inbox/message';
import {countStock, moveStock} from '@domain/inventory/commands';
import {newId} from '@domain/kernel/newId';
import {Refusal} from '@domain/kernel/Refusal';
import {hours, minutes} from '@domain/time/durations';
import {toLocalDateTime} from '@domain/time/zonedTime';
import type {Dice} from './Dice';
import type {Shop} from './openShop';
import {deathNotice} from './workerDeaths';

const fairRefusals = /^(appointment-overlap|not-enough-stock)/;
/** On a busy machine, the emulator's locks on whole collections can outlast the store's patience. */
const lockedOut = /Transaction (lock timeout|is invalid or closed)/;
/**
 * In minutes. Each booking has a slot of its own, and these fall on different minutes of a slot, so
 * no two appointments share a start and no two notices rightly have the same words.
 */
const offsets = {perSlot: 3, ofRival: 16, ofMove: 62};

/** Repeats a request that got no answer, as the app does. Null when a rule turned it down. */
export async function insist(person: Person, command, input) {
  const requestId = newId();
  for (let lockOuts = 0; ;) {
    try {
      return (await person.run(command, input, {requestId})) ?? {};
    } catch (error) {
      if (error instanceof Refusal && fairRefusals.test(error.code)) {
        return null;
      }
      const isFirstLockOut = lockedOut.test(error.message) && ++lockOuts === 1;
      if (error.message !== deathNotice && !isFirstLockOut) {
        throw new Error(`${command.name}: ${error.message}`);
      }
    }
  }
}

interface Planning {
  shop: Shop;
  dice: Dice;
  newText(): string;
  takeSlot(): number;
  startedAt: number;
}

/** It is given the customer's message that prompted it. */
type Task = (prompt: Message) => Promise<unknown>;

function reply({shop, dice, newText}: Planning, copies = 1): Task {
  const [agent, text] = [dice.pick(shop.agents), newText()];
  return async ({conversationId}) => {
    const input = {conversationId, text, messageId: newId()};
    await Promise.all(Array.from({length: copies}, () => insist(agent, sendReply, input)));
    shop.acknowledged.replies.add(text);
  };
}

function close({shop, dice}: Planning): Task {
  const agent = dice.pick(shop.agents);
  return ({conversationId}) => insist(agent, closeConversation, {conversationId});
}

/** Both agents book one colleague for overlapping times, a day ahead so that reminders fall due. */
function book({shop, dice, newText, takeSlot, startedAt}: Planning): Task {
  const agentUid = dice.pick(shop.agents).uid;
  const earliest = startedAt + hours(24) + minutes(offsets.perSlot * takeSlot());
  const notes = shop.agents.map(newText);
  const sequel = dice.pick(['keep', 'keep', 'move', 'cancel']);
  const startAfter = (count: number) => toLocalDateTime(earliest + minutes(count), 'America/Lima');

  return ({contactId}) =>
    Promise.all(
      shop.agents.map(async (agent, index) => {
        const booking = {
          contactId,
          agentUid,
          note: notes[index],
          start: startAfter(offsets.ofRival * index),
          durationMin: 30,
          despiteWarning: true,
        };
        const booked = await insist(agent, saveAppointment, booking);
        if (!booked) {
          return;
        }
        shop.acknowledged.bookings.add(booking.note);
        if (sequel === 'move') {
          await insist(agent, saveAppointment, {
            ...booking,
            ...booked,
            start: startAfter(offsets.ofMove),
          });
        } else if (sequel === 'cancel') {
          await insist(agent, setAppointmentStatus, {...booked, status: 'cancelled'});
        }
      }),
    );
}

/** Both agents move one variant at once. */
function move({shop, dice, newText}: Planning): Task {
  const variantId = dice.pick(shop.variantIds);
  const moves = shop.agents.map(() => {
    const [fromWh, toWh] = dice.shuffled([...shop.warehouseIds, null]);
    return {variantId, fromWh, toWh, qty: 1 + dice.below(6), note: newText()};
  });
  return () =>
    Promise.all(
      moves.map(async (input, index) => {
        if (await insist(shop.agents[index], moveStock, input)) {
          shop.acknowledged.movements.add(input.note);
        }
      }),
    );
}

function recount({shop, dice}: Planning): Task {
  const input = {
    variantId: dice.pick(shop.variantIds),
    warehouseId: dice.pick(shop.warehouseIds),
    qty: dice.below(12),
  };
  return () => insist(shop.business, countStock, input);
}

export const tasks = {
  reply,
  replyTwice: (planning: Planning) => reply(planning, 2),
  close,
  book,
  move,
  recount,
};
export const taskShares = {reply: 14, replyTwice: 1, close: 3, book: 2, move: 2, recount: 1};
