import {ActivityIndicator, StyleSheet} from 'react-native';
import {refusalText} from '@core/i18n/pooledText';
import type {InputOf} from '@domain/kernel/defineCommand';
import type {askQuestion} from '@domain/reports/commands';
import {Captioned, Card, IconButton, Inline, Input, Notice, Stack} from '@shared/components';
import {radius, touchTarget} from '@shared/constants';
import {useField, type Form} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {usePalette} from '@shared/theme/theme';
import {useReportsText} from '../locales';

type Values = InputOf<typeof askQuestion>;

/** The button is beside the input, which leaves room for an answer on a small phone. */
export function QuestionCard({form, isBusy}: {form: Form<Values>; isBusy: boolean}) {
  const t = useReportsText();
  const common = useCommonText();
  const palette = usePalette();
  const {value = '', onChange, error, ...field} = useField<string, Values>(form, 'text');
  return (
    <Card style={styles.card}>
      <Captioned label={t('ask.label')} error={error}>
        <Inline>
          <Stack grow>
            <Input
              {...field}
              aria-label={t('ask.label')}
              placeholder={t('ask.example')}
              enterKeyHint="send"
              value={value}
              isInvalid={Boolean(error)}
              onChangeText={onChange}
              onSubmitEditing={form.submit}
            />
          </Stack>
          {isBusy ? (
            <ActivityIndicator
              aria-label={common('loading')}
              color={palette.primary}
              style={styles.spinner}
            />
          ) : (
            <IconButton filled icon="arrow-up" label={t('ask.submit')} onPress={form.submit} />
          )}
        </Inline>
      </Captioned>
      {form.refusal && <Notice tone="error" text={refusalText(form.refusal)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radius.sheet},
  spinner: {width: touchTarget},
});
