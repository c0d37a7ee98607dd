import type {Instant} from '../kernel/fields';
import {seconds} from '../time/durations';
import type {Conversation} from './conversation';

/**
 * The time that an incoming message sorts by. Most providers count whole seconds, so within one
 * second the order of arrival decides.
 */
export function placeInThread({preview, lastMessageAt}: Conversation, at: Instant): Instant {
  const sharesSecond =
    at % seconds(1) === 0 && lastMessageAt >= at && lastMessageAt < at + seconds(1);
  return preview && sharesSecond ? lastMessageAt + 1 : at;
}
