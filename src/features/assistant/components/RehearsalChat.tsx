import {longestLine} from '@domain/assistant/commands';
import {Bubble} from '@features/inbox/components/Bubble';
import {IconButton, Inline, Input, SectionTitle, Stack, Text} from '@shared/components';
import {useRehearsal, type ReadManner} from '../hooks/useRehearsal';
import {useAssistantText} from '../locales';
import {Citations} from './Citations';

/** The latest exchange comes first, so that it shows under the field without scrolling. */
export function RehearsalChat({readManner}: {readManner: ReadManner}) {
  const t = useAssistantText();
  const {typed, setTyped, exchanges, isBusy, canSend, send, restart} = useRehearsal(readManner);
  return (
    <Stack gap="sm">
      <SectionTitle>{t('rehearsal.title')}</SectionTitle>
      <Inline gap="xs">
        {exchanges.length > 0 && (
          <IconButton
            icon="rotate-ccw"
            color="secondary"
            label={t('rehearsal.restart')}
            disabled={isBusy}
            onPress={restart}
          />
        )}
        <Stack grow>
          <Input
            isRound
            aria-label={t('rehearsal.write')}
            placeholder={t('rehearsal.write')}
            maxLength={longestLine}
            enterKeyHint="send"
            blurOnSubmit={false}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={send}
          />
        </Stack>
        <IconButton
          filled
          icon="send"
          label={t('rehearsal.send')}
          disabled={!canSend}
          onPress={send}
        />
      </Inline>
      <Text variant="meta" color="secondary" aria-live="polite">
        {t(isBusy ? 'rehearsal.thinking' : 'rehearsal.hint')}
      </Text>
      <Stack gap="md" role="log" aria-label={t('rehearsal.title')}>
        {[...exchanges].reverse().map(({question, answer: {text, citations, handoff}, at}) => (
          <Stack key={at} gap="sm">
            <Bubble text={question} at={at} progress="read" />
            <Bubble
              text={text}
              at={at}
              author={t('rehearsal.author')}
              below={
                handoff ? (
                  <Text variant="meta" color="warning">
                    {t(`rehearsal.handoff.${handoff}`)}
                  </Text>
                ) : (
                  <Citations citations={citations} />
                )
              }
            />
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}
