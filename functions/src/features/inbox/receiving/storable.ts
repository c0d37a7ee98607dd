/** An event that the store refused would be delivered again for ever, so each is brought within limits. */
import {longestName} from '@domain/contacts/limits';
import type {MessageContent} from '@domain/inbox/message';
import type {Revision} from '@domain/inbox/revisions';
import {instant, type Instant} from '@domain/kernel/fields';
import {wellFormed} from '@domain/text/wellFormed';
import type {ChannelEvent} from '@server/core/channels/ChannelEvent';

/** Far more than any channel carries, and a fifth of what a document holds. */
const mostContentBytes = 200_000;
const longestExcerpt = 10_000;
const longestReaction = 64;

export const bytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

const timeOr = (now: Instant, at: number) => instant.safeParse(at).data ?? now;

function storableContent(content: MessageContent): MessageContent {
  const {lat = 0, lng = 0} = content.place ?? {};
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && bytesOf(content) <= mostContentBytes
    ? content
    : {text: content.text.slice(0, longestExcerpt), unsupported: true};
}

function storableRevision(revision: Revision, now: Instant): Revision {
  const at = timeOr(now, revision.at);
  switch (revision.action) {
    case 'edit': {
      const {text, place} = storableContent(revision);
      return {action: 'edit', at, text, ...(place && {place})};
    }
    case 'react':
      return {...revision, at, emoji: revision.emoji.slice(0, longestReaction)};
    case 'unsend':
      return {...revision, at};
  }
}

function withinLimits(event: Exclude<ChannelEvent, {kind: 'notice'}>, now: Instant): ChannelEvent {
  if (event.kind === 'status') {
    const {report} = event;
    return 'at' in report ? {...event, report: {...report, at: timeOr(now, report.at)}} : event;
  }
  return {
    ...event,
    customer: {...event.customer, name: event.customer.name?.slice(0, longestName)},
    ...('at' in event && {at: timeOr(now, event.at)}),
    ...('content' in event && {content: storableContent(event.content)}),
    ...('revision' in event && {revision: storableRevision(event.revision, now)}),
  };
}

/** A notice has not been read yet. The feature that takes it does that, within limits of its own. */
export const storable = (event: ChannelEvent, now: Instant): ChannelEvent =>
  event.kind === 'notice' ? event : wellFormed(withinLimits(event, now));
