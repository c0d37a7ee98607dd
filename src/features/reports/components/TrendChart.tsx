import {scaleBand, scaleLinear} from 'd3-scale';
import {curveMonotoneX, line} from 'd3-shape';
import {useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, G, Line, Path, Rect, Text as SvgText} from 'react-native-svg';
import {useMembership} from '@core/session/Membership';
import type {Figure} from '@domain/reports/figures';
import {minutes} from '@domain/time/durations';
import {Inline, Text} from '@shared/components';
import {fonts} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {usePalette} from '@shared/theme/theme';
import {useMetric} from '../hooks/useMetric';
import {useReportsText} from '../locales';

const height = 176;
const margin = {top: 8, right: 4, bottom: 24, left: 48};
const dateLabelWidth = 72;
/** What one on the axis is, in each unit's stored form. */
const axisUnits = {count: 1, rating: 1, share: 0.01, money: 100, duration: minutes(1)};

/** Largest first. All ticks of an axis share one scale. */
const tickScales = [
  {threshold: 1_000_000, divisor: 1_000_000, suffix: 'M'},
  {threshold: 10_000, divisor: 1000, suffix: 'k'},
];

/** Bars for what adds up, and a line for averages. Touching it shows the value of that step. */
export function TrendChart({figure: {metric, parts}}: {figure: Figure}) {
  const t = useReportsText();
  const palette = usePalette();
  const format = useFormat();
  const {currency} = useMembership().workspace;
  const {title, unit, isAverage, write} = useMetric(metric);
  const [width, setWidth] = useState(0);
  const [touchedKey, setTouchedKey] = useState<string>();

  const points = parts.flatMap(({key, value}) =>
    value === null ? [] : {key, amount: value / axisUnits[unit]},
  );
  const x = scaleBand(
    parts.map(({key}) => key),
    [margin.left, width - margin.right],
  ).padding(0.25);
  const y = scaleLinear(
    [0, Math.max(1, ...points.map(({amount}) => amount))],
    [height - margin.bottom, margin.top],
  ).nice(4);
  const getCenterX = ({key}: {key: string}) => (x(key) ?? 0) + x.bandwidth() / 2;
  const labelEvery = Math.ceil(dateLabelWidth / x.step());
  const label = {fill: palette.secondary, fontFamily: fonts.regular, fontSize: 11};
  const touched = parts.find(({key}) => key === touchedKey);
  const selectStep = ({nativeEvent}: GestureResponderEvent) =>
    setTouchedKey(parts[Math.floor((nativeEvent.locationX - margin.left) / x.step())]?.key);

  function formatTick(tick: number) {
    const [, maxTick = 0] = y.domain();
    const scale = tickScales.find(({threshold}) => maxTick >= threshold);
    return scale && tick > 0
      ? format.number(tick / scale.divisor) + scale.suffix
      : format.number(tick);
  }

  function renderMark({key, amount}: (typeof points)[number]) {
    const fill = key === touchedKey ? palette.text : palette.primary;
    return isAverage ? (
      <Circle key={key} cx={getCenterX({key})} cy={y(amount)} r={3.5} fill={fill} />
    ) : (
      <Rect
        key={key}
        x={x(key)}
        y={y(amount)}
        width={x.bandwidth()}
        height={y(0) - y(amount)}
        rx={2}
        fill={fill}
      />
    );
  }

  return (
    <View>
      <Inline spread>
        <Text variant="meta" color="secondary">
          {t(`axis.${unit}`, {currency})}
        </Text>
        <Text variant="meta" color={touched ? 'text' : 'secondary'} aria-live="polite">
          {touched ? `${touched.label}: ${write(touched.value)}` : t('touchHint')}
        </Text>
      </Inline>
      <View
        accessible
        role="img"
        aria-label={t('chartOf', {title})}
        style={styles.plot}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectStep}
        onResponderMove={selectStep}>
        {width > margin.left && (
          <Svg width={width} height={height}>
            {y
              .ticks(4)
              .filter(tick => isAverage || Number.isInteger(tick))
              .map(tick => (
                <G key={tick}>
                  <Line
                    x1={margin.left}
                    x2={width}
                    y1={y(tick)}
                    y2={y(tick)}
                    stroke={palette.divider}
                  />
                  <SvgText {...label} x={margin.left - 6} y={y(tick) + 4} textAnchor="end">
                    {formatTick(tick)}
                  </SvgText>
                </G>
              ))}
            {parts
              .filter((part, index) => index % labelEvery === 0 && getCenterX(part) < width - 20)
              .map(part => (
                <SvgText
                  key={part.key}
                  {...label}
                  x={getCenterX(part)}
                  y={height - 6}
                  textAnchor="middle">
                  {format.pattern(part.key, 'D MMM')}
                </SvgText>
              ))}
            {isAverage && (
              <Path
                d={
                  line<(typeof points)[number]>(getCenterX, ({amount}) => y(amount)).curve(
                    curveMonotoneX,
                  )(points) ?? ''
                }
                fill="none"
                stroke={palette.primary}
                strokeWidth={2}
              />
            )}
            {points.map(renderMark)}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({plot: {height, marginTop: 4, pointerEvents: 'box-only'}});
