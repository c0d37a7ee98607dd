import {useSlot} from '@core/features/AppFeature';
import type {ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Variant} from '@domain/catalogue/records';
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
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useStockActions} from '../hooks/useStockActions';
import {useStockLevels} from '../hooks/useWarehouses';
import {useInventoryText} from '../locales';

/** From this count, three figures in the largest type no longer fit a small phone. */
const compactThreshold = 10_000;

function StockTotals({variant}: {variant: Variant}) {
  const t = useInventoryText();
  const format = useFormat();
  const totals = [
    {label: t('figure.onHand'), text: format.number(variant.onHand), color: 'text'},
    {label: t('figure.held'), text: format.number(variant.held), color: 'secondary'},
    {label: t('figure.available'), text: format.number(availableOf(variant)), color: 'primary'},
  ] as const;
  const textVariant = variant.onHand < compactThreshold ? 'greeting' : 'cardTitle';
  return (
    <Inline align="top">
      {totals.map(({label, text, color}) => (
        <Stack key={label} grow gap="none" accessible role="group" aria-label={`${label}: ${text}`}>
          <Text
            variant={textVariant}
            color={color}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit>
            {text}
          </Text>
          <Text variant="meta" color="secondary" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Inline>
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
  const {actions, sheet} = useStockActions({variantId});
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
              <StockTotals variant={variant} />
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
