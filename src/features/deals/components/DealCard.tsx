import {StyleSheet, View} from 'react-native';
import type {Deal} from '@domain/deals/records';
import {Badge, Card, IconButton, Inline, Stack, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useDealsText} from '../locales';

interface Props {
  deal: Deal;
  isLifted?: boolean;
  onOpen?(): void;
  /** Left out for members who cannot move deals. */
  onMove?(): void;
}

const promisingScore = 70;

export function DealCard({
  deal: {contactName, title, value, leadScore},
  isLifted,
  onOpen,
  onMove,
}: Props) {
  const t = useDealsText();
  const format = useFormat();
  const name = contactName || commonText('unnamedCustomer');
  return (
    <View>
      <Card isSelected={isLifted} onPress={onOpen} style={styles.card}>
        <Stack gap="none" style={styles.words}>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
          {title ? (
            <Text color="secondary" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </Stack>
        <Inline wrap spread>
          <Text variant="cardTitle">{format.money(value)}</Text>
          {leadScore > 0 && (
            <Badge
              tone={leadScore >= promisingScore ? 'success' : 'secondary'}
              label={t('score', {score: leadScore})}
            />
          )}
        </Inline>
      </Card>
      {onMove && (
        <View style={styles.corner}>
          <IconButton
            icon="more-horizontal"
            color="secondary"
            label={`${t('moveToStage')}: ${name}`}
            onPress={onMove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.sm},
  words: {paddingRight: space.xxl},
  corner: {position: 'absolute', top: space.xs, right: 0},
});
