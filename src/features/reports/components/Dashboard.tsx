import {StyleSheet} from 'react-native';
import type {Figure} from '@domain/reports/figures';
import {Blank, Card, Inline, Stack, Text} from '@shared/components';
import {useMetric} from '../hooks/useMetric';
import {useReportsText} from '../locales';
import {Change} from './Change';
import {FigureParts} from './FigureParts';

export function Dashboard({figures}: {figures: Figure[]}) {
  const t = useReportsText();
  if (figures.every(({value}) => value === null)) {
    return <Blank icon="bar-chart-2" title={t('noData')} hint={t('noDataHint')} />;
  }
  return (
    <>
      <Inline wrap gap="md" style={styles.grid}>
        {figures
          .filter(({groupBy}) => !groupBy)
          .map(figure => (
            <Headline key={figure.metric} figure={figure} />
          ))}
      </Inline>
      <Inline wrap gap="md" style={styles.grid}>
        {figures.map(
          figure =>
            figure.groupBy && (
              <Panel key={figure.metric + figure.groupBy} figure={figure} by={figure.groupBy} />
            ),
        )}
      </Inline>
    </>
  );
}

/** The longest value, in characters, that fits a half-width card on a phone. */
const maxNarrowLength = 12;

function Headline({figure}: {figure: Figure}) {
  const {title, write} = useMetric(figure.metric);
  const valueText = write(figure.value);
  return (
    <Card style={[styles.headline, valueText.length > maxNarrowLength && styles.wideHeadline]}>
      <Stack gap="xs" role="group" aria-label={title} style={styles.fill}>
        <Text variant="header" color={figure.value === null ? 'secondary' : 'text'}>
          {valueText}
        </Text>
        <Text variant="meta" color="secondary" style={styles.fill}>
          {title}
        </Text>
        <Change figure={figure} />
      </Stack>
    </Card>
  );
}

function Panel({figure, by}: {figure: Figure; by: NonNullable<Figure['groupBy']>}) {
  const t = useReportsText();
  const {title, definition} = useMetric(figure.metric);
  return (
    <Card style={styles.panel}>
      <Stack gap="none">
        <Text variant="cardTitle" role="heading" aria-level={2}>
          {t(`by.${by}`, {title})}
        </Text>
        <Text variant="meta" color="secondary">
          {definition}
        </Text>
      </Stack>
      <FigureParts figure={figure} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  fill: {flexGrow: 1},
  headline: {flexGrow: 1, flexBasis: 150},
  wideHeadline: {flexBasis: 240},
  panel: {flexGrow: 1, flexShrink: 1, flexBasis: 420},
});
