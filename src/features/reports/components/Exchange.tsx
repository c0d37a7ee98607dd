import {View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {dashboardOf} from '@domain/reports/dashboards';
import type {ReportQuestion} from '@domain/reports/questions';
import {Button, Card, Icon, Inline, Notice, Stack, Text} from '@shared/components';
import {radius, space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {useMetric} from '../hooks/useMetric';
import {useReportsText} from '../locales';
import {Change} from './Change';
import {FigureParts} from './FigureParts';

export function Exchange({question: {text, answer}}: {question: ReportQuestion}) {
  const t = useReportsText();
  return (
    <Stack gap="sm" role="article" aria-label={text}>
      <View style={useStyles().question}>
        <Text color="onFill">{text}</Text>
      </View>
      {answer ? (
        <MetricCard {...answer} />
      ) : (
        <Notice title={t('ask.cannotTitle')} text={t('ask.cannotHint')} />
      )}
    </Stack>
  );
}

function MetricCard({figure, range}: NonNullable<ReportQuestion['answer']>) {
  const t = useReportsText();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {metric, value, filter, groupBy} = figure;
  const {title, definition, write} = useMetric(metric);
  return (
    <Card>
      <Inline style={styles.band}>
        <Icon name="calendar" size={14} color="primary" />
        <Text variant="label" color="primary">
          {format.range(range)}
        </Text>
      </Inline>
      <Stack gap="xs">
        <Text variant="cardTitle">{filter ? `${title} · ${filter.label}` : title}</Text>
        {value === null && <Text>{t('noDataInPeriod')}</Text>}
        {/* A funnel's stages do not add up to anything. */}
        {value !== null && metric !== 'funnel' && (
          <Inline wrap>
            <Text variant="greeting">{write(value)}</Text>
            <Change figure={figure} />
          </Inline>
        )}
        <Text variant="meta" color="secondary">
          {definition}
        </Text>
      </Stack>
      {value !== null && groupBy && <FigureParts figure={figure} />}
      <Button
        variant="outline"
        icon="bar-chart-2"
        label={t('ask.openReport')}
        onPress={() => navigation.navigate('Reports', {dashboard: dashboardOf(metric), ...range})}
      />
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  question: {
    maxWidth: '80%',
    alignSelf: 'flex-end',
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.bubble,
    borderBottomRightRadius: space.xs,
    backgroundColor: palette.primary,
  },
  band: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: palette.primaryTint,
  },
}));
