import {memo} from 'react';
import {refusalText} from '@core/i18n/pooledText';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {retryMessage} from '@domain/inbox/commands';
import type {Message, SendFailure} from '@domain/inbox/message';
import {Button, Text} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useInboxText} from '../locales';
import {Bubble} from './Bubble';

export const MessageBubble = memo(function StoredMessage({record: message}: {record: Message}) {
  const t = useInboxText();
  const {nameOf} = useTeam();
  const {id, text, createdAt, direction, status, readAt, author, authorUid, failure, unsupported} =
    message;
  const authors = {
    customer: undefined,
    agent: nameOf(authorUid),
    ai: t('author.ai'),
    system: t('author.system'),
  };
  return (
    <Bubble
      text={text}
      at={createdAt}
      author={authors[author]}
      progress={direction === 'in' ? undefined : readAt ? 'read' : status}
      below={failure && <Failure messageId={id} failure={failure} />}>
      {unsupported && <Text color="secondary">{t('unsupportedHint')}</Text>}
    </Bubble>
  );
});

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
