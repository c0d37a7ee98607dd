import {refusalText} from '@core/i18n/pooledText';
import {suggestReply} from '@domain/assistant/commands';
import type {ComposerToolProps} from '@features/inbox/slots';
import {Button, Notice, NotReady, Sheet, Stack, Text} from '@shared/components';
import {useCommandResult} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useAssistantText} from '../locales';
import {Citations} from './Citations';

export function SuggestionSheet({conversation, insertText, onClose}: ComposerToolProps) {
  const t = useAssistantText();
  const common = useCommonText();
  const {
    status,
    record: draft,
    refusal,
    retry,
  } = useCommandResult(suggestReply, {conversationId: conversation.id});

  function take(text: string) {
    insertText(text);
    onClose();
  }

  return (
    <Sheet title={t('suggestion.title')} onClose={onClose}>
      {status === 'loading' && <NotReady status={status} />}
      {refusal && (
        <>
          <Notice tone="warning" text={refusalText(refusal)} />
          <Button variant="outline" label={common('retry')} onPress={retry} />
        </>
      )}
      {draft && (
        <>
          <Stack gap="sm">
            <Text selectable>{draft.text}</Text>
            <Citations citations={draft.citations} />
          </Stack>
          <Button icon="edit-3" label={t('suggestion.use')} onPress={() => take(draft.text)} />
        </>
      )}
    </Sheet>
  );
}
