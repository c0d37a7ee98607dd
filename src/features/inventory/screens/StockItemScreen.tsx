import {useSlot} from '@core/features/AppFeature';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {availableOf} from '@domain/inventory/stock';
import {
  Card,
  Group,
  GroupRow,
  IconButton,
  Inline,
  Photo,
  Screen,
  ScrollBody,
  Stack,
  Text,
  WithRecord,
  type TextColor,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useStockActions} from '../hooks/useStockActions';
import {useStockLevels} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

function Figure({label, count, color}: {label: string; count: number; color?: TextColor}) {
  const number = useFormat().number(count);
  return (
    <Stack grow gap="none" accessible role="group" aria-label={`${label}: ${number}`}>
      <Text variant="greeting" color={color} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {number}
      </Text>
      <Text variant="meta" color="secondary" align="center">
        {label}
      </Text>
    </Stack>
  );
}

export function StockItemScreen({
  route: {
    params: {variantId},
  },
  navigation,
}: ScreenProps<'StockItem'>) {
  const t = useInventoryText();
  const format = useFormat();
  const live = useLiveRecord('variants', variantId);
  const levels = useStockLevels(live.record?.id);
  const {actions, sheet} = useStockActions(variantId);
  const sections = useSlot('stockSections');
  return (
    <Screen
      title={t('stock')}
      actions={
        <IconButton
          icon="clock"
          label={t('history.title')}
          onPress={() => navigation.navigate('Movements', {variantId})}
        />
      }>
      <WithRecord live={live}>
        {variant => (
          <ScrollBody>
            <Card>
              <Inline gap="md">
                <Photo fileId={variant.photo} icon="package" />
                <Stack grow gap="none">
                  <Text variant="cardTitle">{variant.name}</Text>
                  <Text color="secondary" selectable>
                    {variant.sku}
                  </Text>
                </Stack>
              </Inline>
              <Inline align="top">
                <Figure label={t('figure.onHand')} count={variant.onHand} />
                <Figure label={t('figure.held')} count={variant.held} color="secondary" />
                <Figure
                  label={t('figure.available')}
                  count={availableOf(variant)}
                  color="primary"
                />
              </Inline>
            </Card>
            <Group title={t('byWarehouse')}>
              {levels.map(({warehouse, qty, held}) => (
                <GroupRow
                  key={warehouse.id}
                  label={warehouse.name}
                  hint={
                    held > 0
                      ? `${t('heldCount', {count: held})} · ${t('available', {count: qty - held})}`
                      : undefined
                  }
                  trailing={<Text variant="cardTitle">{format.number(qty)}</Text>}
                />
              ))}
            </Group>
            <Group title={t('move')}>
              {actions.map(action => (
                <GroupRow key={action.label} {...action} />
              ))}
            </Group>
            {sections.map(({name, Section}) => (
              <Section key={name} variant={variant} />
            ))}
          </ScrollBody>
        )}
      </WithRecord>
      {sheet}
    </Screen>
  );
}
