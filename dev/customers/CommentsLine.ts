import {networkOf} from '@domain/channels/records';
import type {Choice} from '@domain/inbox/message';
import {newId} from '@domain/kernel/newId';
import {commentsAccount} from '../standIns/meta/accounts';
import {Line, type Customer, type CustomerFile} from './Line';

interface CommentOptions {
  postId?: string;
  commentId?: string;
  parentId?: string;
  photo?: string;
}

export class CommentsLine extends Line {
  messageFrom(customer: Customer, said: string | Choice) {
    return this.commentFrom(customer, typeof said === 'string' ? said : said.label);
  }

  fileFrom(customer: Customer, {name}: CustomerFile) {
    return this.commentFrom(customer, '', {photo: this.addressOfFile(name)});
  }

  /** A comment's id ends in its author's, so that answers to it count as received by them. */
  commentFrom(
    {id, name}: Customer,
    text: string,
    {
      postId = '700000000000001',
      commentId = `${newId()}_${id}`,
      parentId,
      photo,
    }: CommentOptions = {},
  ) {
    const time = this.timeInSeconds();
    const isOnInstagram = networkOf(this.channel) === 'instagram';
    const change = isOnInstagram
      ? {
          field: 'comments',
          value: {
            id: commentId,
            text,
            parent_id: parentId,
            media: {id: postId},
            from: {id, username: name},
          },
        }
      : {
          field: 'feed',
          value: {
            item: 'comment',
            verb: 'add',
            comment_id: commentId,
            post_id: postId,
            parent_id: parentId ?? postId,
            message: text,
            photo,
            from: {id, name},
            created_time: time,
          },
        };
    return {
      object: isOnInstagram ? 'instagram' : 'page',
      entry: [{id: this.channel.externalId, time, changes: [change]}],
    };
  }

  protected override get deliveryAccount() {
    return commentsAccount(this.channel.externalId);
  }
}
