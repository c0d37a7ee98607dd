import {StyleSheet} from 'react-native';
import type {Figure} from '@domain/reports/figures';
import {Card, Inline, Stack, Text} from '@shared/components';
import {useMetric} from '../hooks/useMetric';
import {useReportsText} from '../locales';
import {Change} from './Change';
import {FigureParts} from './FigureParts';

export function Dashboard({figures}: {figures: Figure[]}) {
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

function Headline({figure}: {figure: Figure}) {
  const {title, write} = useMetric(figure.metric);
  return (
    <Card style={styles.headline}>
      <Stack gap="xs" role="group" aria-label={title}>
        <Text variant="meta" color="secondary">
          {title}
        </Text>
        <Text variant="header" color={figure.value === null ? 'secondary' : 'text'}>
          {write(figure.value)}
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
  headline: {flexGrow: 1, flexBasis: 150},
  panel: {flexGrow: 1, flexShrink: 1, flexBasis: 420},
});
