/** What may be said in answer to a public comment, and where. */
import type {ChannelType} from '../channels/channelTypes';
import type {Contact} from '../contacts/records';
import type {Instant} from '../kernel/fields';
import {Refusal} from '../kernel/Refusal';
import {fold} from '../search/searchKeys';
import {days} from '../time/durations';
import type {Comment, Conversation} from './conversation';
import type {MessageContent} from './message';

const privateReplyPeriod = days(7);
/** A number is recognised by this many last digits, so that it is found without its prefixes. */
const phoneEnding = 8;

export const canReplyPrivately = (
  {lastComment, lastCustomerMessageAt}: Conversation,
  now: Instant,
) =>
  lastComment !== undefined &&
  !lastComment.isAnsweredPrivately &&
  now < (lastCustomerMessageAt ?? 0) + privateReplyPeriod;

/** The channel whose limits a reply is held to: a private answer goes out as a direct message. */
export function carrierOf(
  {channelType, lastComment}: Conversation,
  isPrivateReply = false,
): ChannelType {
  if (!isPrivateReply || !lastComment) {
    return channelType;
  }
  return lastComment.network === 'instagram' ? 'instagram' : 'messenger';
}

export const takesPhotos = (comment: Comment | undefined) => comment?.network !== 'instagram';

type Details = Pick<Contact, 'phones' | 'emails' | 'address'>;

function mentionsDetails(text: string, {phones, emails, address}: Details) {
  const joinedDigits = text.replace(/[\s().-]/g, '');
  // An address without a number is a district or a city, which anyone may mention.
  const spelled = /\d/.test(address) ? [...emails, address] : emails;
  return (
    phones.some(phone => joinedDigits.includes(phone.slice(-phoneEnding))) ||
    spelled.some(detail => fold(text).includes(fold(detail)))
  );
}

/** Of our own addresses, only the help centre and the chat are meant for everyone. */
const holdsPersonalLink = (text: string, publicUrl: string) =>
  text
    .split(`${publicUrl}/`)
    .slice(1)
    .some(rest => !/^(help|chat)\//.test(rest));

/** The content as everyone may read it. Documents, choices and the customer's details are refused. */
export function publicFormOf(
  content: MessageContent,
  comment: Comment,
  contact: Details,
  publicUrl: string,
): MessageContent {
  const {text, attachments = [], choices = []} = content;
  if (
    choices.length > 0 ||
    attachments.some(({kind}) => kind !== 'image') ||
    mentionsDetails(text, contact) ||
    holdsPersonalLink(text, publicUrl)
  ) {
    throw new Refusal('not-private');
  }
  const photo = takesPhotos(comment) ? attachments[0] : undefined;
  if (!photo && !text) {
    throw new Refusal('required', {field: 'text'});
  }
  return {...content, attachments: photo && [photo]};
}
