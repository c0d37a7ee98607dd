import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {movementTypes, type MovementType, type StockMovement} from '@domain/inventory/records';
import {VariantPicker} from '@features/catalogue/components/VariantPicker';
import {catalogueText} from '@features/catalogue/locales';
import {Chip, ChipBar, FilterChip, PagedList, Screen} from '@shared/components';
import {useDisclosure} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {MovementRow} from '../components/MovementRow';
import {WarehouseFilter} from '../components/WarehouseFilter';
import {useInventoryText} from '../locales';

const renderRow = (movement: StockMovement) => <MovementRow movement={movement} />;

export function MovementsScreen({route}: ScreenProps<'Movements'>) {
  const t = useInventoryText();
  const [variantId, setVariantId] = useState(route.params?.variantId);
  const [type, setType] = useState<MovementType>();
  const [warehouseId, setWarehouseId] = useState<string>();
  const picker = useDisclosure();
  const {record: variant} = useLiveRecord('variants', variantId);
  const movements = useLiveList('stockMovements', {
    where: {
      ...(variantId && {variantId}),
      ...(type && {type}),
      ...(warehouseId && {warehouseIds: {contains: warehouseId}}),
    },
    orderBy: '-at',
  });
  const isFiltered = Boolean(variantId ?? type ?? warehouseId);
  return (
    <Screen title={t('history.title')}>
      <ChipBar>
        {variantId ? (
          <Chip
            kind="checkbox"
            icon="x"
            isSelected
            label={variant?.sku ?? catalogueText('records.products')}
            onPress={() => setVariantId(undefined)}
          />
        ) : (
          <Chip kind="picker" label={catalogueText('records.products')} onPress={picker.open} />
        )}
        <FilterChip
          label={commonText('fields.type')}
          anyLabel={commonText('all')}
          options={movementTypes.map(value => ({
            value,
            label: t(`values.stockMovements.${value}`),
          }))}
          value={type}
          onChange={setType}
        />
        <WarehouseFilter warehouseId={warehouseId} onChange={setWarehouseId} />
      </ChipBar>
      <PagedList
        list={movements}
        renderRow={renderRow}
        empty={{
          icon: 'clock',
          title: t('history.none'),
          hint: t(isFiltered ? 'history.filteredHint' : 'history.hint'),
        }}
      />
      {picker.isOpen && (
        <VariantPicker stockedOnly onPick={({id}) => setVariantId(id)} onClose={picker.close} />
      )}
    </Screen>
  );
}
