import {networkOf, type Channel} from '@domain/channels/records';
import {blankContact} from '@domain/contacts/records';
import {blankConversation} from '@domain/inbox/conversation';
import {hours, minutes} from '@domain/time/durations';
import type {Unit} from '@server/core/store/Unit';
import type {Given} from './caseFile';

export function seedGiven({store}: Unit, channel: Channel, given: Given) {
  const earlier = given.now - hours(1);
  for (const {name, phones, handles} of given.contacts) {
    const contact = store.contacts.create({
      ...blankContact('manual', earlier),
      names: name,
      phones,
      handles,
    });
    const commentId =
      channel.type === 'social_comments'
        ? given.messages.findLast(each => each.contact === name && each.direction === 'in')
            ?.providerId
        : undefined;
    const conversations = given.conversations
      .filter(each => each.contact === name)
      .map(({status, aiEnabled, csatSent, postId, lastCustomerMessageAt = null}, index) =>
        store.conversations.create({
          ...blankConversation({contact, channel, previous: null, now: earlier + index}),
          status,
          aiEnabled,
          lastCustomerMessageAt,
          postId,
          lastComment: commentId
            ? {id: commentId, threadId: commentId, network: networkOf(channel)}
            : undefined,
          survey: csatSent ? 'sent' : null,
          closedAt: status === 'closed' ? given.now - minutes(10) : null,
        }),
      );
    for (const {id, direction, text, status, at, providerId = null} of given.messages.filter(
      each => each.contact === name,
    )) {
      store.messages.create({
        id,
        direction,
        text,
        status,
        providerId,
        commentId: direction === 'out' ? commentId : undefined,
        conversationId: conversations.at(-1)?.id ?? '',
        contactId: contact.id,
        channelId: channel.id,
        channelType: channel.type,
        author: direction === 'in' ? 'customer' : 'agent',
        authorUid: null,
        readAt: null,
        failure: null,
        createdAt: at,
      });
    }
  }
}
