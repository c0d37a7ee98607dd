import {Keyboard, StyleSheet} from 'react-native';
import {useLanguage} from '@core/i18n/defineTexts';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {askQuestion} from '@domain/reports/commands';
import {suggestionNames, type ReportQuestion} from '@domain/reports/questions';
import {Chip, ChipBar, PagedList, Screen, Stack, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {Exchange} from '../components/Exchange';
import {QuestionCard} from '../components/QuestionCard';
import {useReportsText} from '../locales';

const renderRow = (question: ReportQuestion) => <Exchange question={question} />;

/** The newest answer shows right under the question box, and older ones below it. */
export function AskScreen() {
  const t = useReportsText();
  const language = useLanguage();
  const {uid, displayName} = useMembership().member;
  const history = useLiveList('reportQuestions', {where: {uid}, orderBy: '-at', pageSize: 10});
  const suggested = useCommandAction(askQuestion);
  const form = useCommandForm(askQuestion, {
    defaults: {text: '', language},
    onDone() {
      Keyboard.dismiss();
      form.reset({text: '', language});
    },
  });

  return (
    <Screen title={t('ask.title')}>
      <Stack style={styles.top}>
        {history.status === 'ready' && history.rows.length === 0 && (
          <Text variant="greeting">
            {t('ask.greeting', {name: displayName.split(' ')[0] ?? ''})}
          </Text>
        )}
        <QuestionCard form={form} isBusy={form.isBusy || suggested.isBusy} />
      </Stack>
      <ChipBar>
        {suggestionNames.map(suggestion => {
          const text = t(`ask.suggestions.${suggestion}`);
          return (
            <Chip
              key={suggestion}
              kind="button"
              label={text}
              onPress={() => suggested.run({suggestion, text, language})}
            />
          );
        })}
      </ChipBar>
      <PagedList
        key={history.rows[0]?.id}
        list={history}
        renderRow={renderRow}
        empty={{icon: 'zap', title: t('ask.emptyTitle'), hint: t('ask.emptyHint')}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {paddingHorizontal: space.lg, paddingTop: space.lg},
});
