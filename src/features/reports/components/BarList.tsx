import {scaleLinear} from 'd3-scale';
import Svg, {Rect} from 'react-native-svg';
import type {Figure} from '@domain/reports/figures';
import {Inline, Stack, Text} from '@shared/components';
import {usePalette} from '@shared/theme/theme';
import {useMetric} from '../hooks/useMetric';

const bar = {height: 10, rx: 5};
const fullScale = {share: 1, rating: 5, count: 0, money: 0, duration: 0};

/** Parts side by side. Each bar has its name and value in words, so it is its own text alternative. */
export function BarList({figure: {metric, parts}}: {figure: Figure}) {
  const palette = usePalette();
  const {write, unit} = useMetric(metric);
  const percentOf = scaleLinear(
    [0, Math.max(fullScale[unit], ...parts.map(({value}) => value ?? 0)) || 1],
    [0, 100],
  );
  return parts.map(({key, label, value}) => (
    <Stack key={key} gap="xs" accessible role="group" aria-label={`${label}: ${write(value)}`}>
      <Inline>
        <Text numberOfLines={1} grow>
          {label}
        </Text>
        <Text variant="strong">{write(value)}</Text>
      </Inline>
      <Svg width="100%" height={bar.height} aria-hidden>
        <Rect {...bar} width="100%" fill={palette.secondaryTint} />
        <Rect {...bar} width={`${percentOf(value ?? 0)}%`} fill={palette.primary} />
      </Svg>
    </Stack>
  ));
}
