import {StyleSheet, View} from 'react-native';
import {toMoney} from '@domain/money/decimal';
import type {QuoteLine} from '@domain/quotes/lines';
import {lineAmount} from '@domain/quotes/quoteTotals';
import {lineSum} from '@domain/quotes/wording';
import {Group, Inline, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useFormatsIn} from '../hooks/useQuoteLook';

export function LineList({
  title,
  lines,
  currency,
}: {
  title: string;
  lines: readonly QuoteLine[];
  currency?: string;
}) {
  const formats = useFormatsIn(currency);
  return (
    <Group title={title}>
      {lines.map((line, index) => (
        <View key={index} accessible style={styles.row}>
          <Text variant="rowTitle">{line.name}</Text>
          <Inline wrap gap="xs">
            <Text variant="meta" color="secondary">
              {lineSum(line, formats)}
            </Text>
            <Text variant="strong" style={styles.amount}>
              {formats.money(toMoney(lineAmount(line)))}
            </Text>
          </Inline>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.lg, paddingVertical: space.md},
  amount: {marginLeft: 'auto'},
});
