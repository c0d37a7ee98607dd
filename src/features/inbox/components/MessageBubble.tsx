import {memo, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useSlot} from '@core/features/AppFeature';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {retryMessage} from '@domain/inbox/commands';
import type {Message, SendFailure} from '@domain/inbox/message';
import {isPresent} from '@domain/kernel/lists';
import {Badge, Button, Inline, Text} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useInboxText} from '../locales';
import {Bubble} from './Bubble';
import {MessageParts} from './message/MessageParts';
import {OpenChannelContext} from './OpenChannelContext';

export const MessageBubble = memo(function StoredMessage({record: message}: {record: Message}) {
  const t = useInboxText();
  const common = useCommonText();
  const {nameOf} = useTeam();
  const openChannelId = useContext(OpenChannelContext);
  const {text, createdAt, direction, status, readAt, author, authorUid} = message;
  const channel = common(`channel.${message.channelType}`);
  const authors = {
    customer: undefined,
    agent: authorUid
      ? nameOf(authorUid)
      : t('author.outside', {
          channel: message.channelType === 'social_comments' ? 'Meta' : channel,
        }),
    ai: t('author.ai'),
    system: t('author.system'),
  };
  const remarks = [
    message.channelId !== openChannelId && channel,
    message.isPrivateReply && t('privateReply'),
    message.editedAt !== undefined && t('edited'),
  ];
  return (
    <Bubble
      text={text}
      at={createdAt}
      author={authors[author]}
      remarks={remarks.filter(isPresent)}
      progress={direction === 'in' ? undefined : readAt ? 'read' : status}
      below={<BelowBubble message={message} />}>
      <MessageParts message={message} />
    </Bubble>
  );
});

function BelowBubble({message}: {message: Message}) {
  const t = useInboxText();
  const {id, reaction, choices, failure} = message;
  return (
    <>
      {reaction?.emoji ? (
        <Text
          role="img"
          aria-label={t('reacted', {emoji: reaction.emoji})}
          variant="input"
          style={styles.reaction}>
          {reaction.emoji}
        </Text>
      ) : null}
      {choices && (
        <Inline wrap gap="xs" style={styles.choices}>
          {choices.map(choice => (
            <Badge key={choice.id} tone="primary" label={choice.label} />
          ))}
        </Inline>
      )}
      {failure && <Failure messageId={id} failure={failure} />}
      {useSlot('messageFooters').map(({Footer}, index) => (
        <Footer key={index} message={message} />
      ))}
    </>
  );
}

function Failure({messageId, failure: {reason, code}}: {messageId: string; failure: SendFailure}) {
  const t = useInboxText();
  const retry = useCommandAction(retryMessage);
  return (
    <>
      <Text variant="meta" color="error" align="right">
        {refusalText({code: reason})}
        {code !== null && ` (${code})`}
      </Text>
      {useMembership().can('inbox.reply') && (
        <Button
          variant="plain"
          icon="refresh-cw"
          label={t('retry')}
          isBusy={retry.isBusy}
          onPress={() => retry.run({messageId})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  reaction: {marginTop: -14, marginHorizontal: 12},
  choices: {maxWidth: '80%', justifyContent: 'flex-end'},
});
