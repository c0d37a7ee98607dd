import {useCallback, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Variant} from '@domain/catalogue/records';
import {stockStates, type StockState} from '@domain/inventory/stock';
import {catalogueText} from '@features/catalogue/locales';
import {
  ActionSheet,
  Chip,
  ChipBar,
  FloatingButton,
  IconButton,
  noMatches,
  PagedList,
  Screen,
  SearchBar,
  type BlankProps,
} from '@shared/components';
import {useDisclosure, useSearch} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {InventoryRow} from '../components/InventoryRow';
import {WarehouseFilter} from '../components/WarehouseFilter';
import {useStockActions} from '../hooks/useStockActions';
import {useInventoryText} from '../locales';

export function InventoryScreen({navigation}: ScreenProps<'Inventory'>) {
  const t = useInventoryText();
  const {can} = useMembership();
  const [searchText, setSearchText] = useState('');
  const [state, setState] = useState<StockState>();
  const [warehouseId, setWarehouseId] = useState<string>();
  const variants = useSearch('variants', searchText, {
    where: {stockState: state ?? {in: stockStates}},
    orderBy: 'sortName',
  });
  const {actions, sheet} = useStockActions({warehouseId});
  const menu = useDisclosure();

  const renderRow = useCallback(
    (variant: Variant) => <InventoryRow variant={variant} warehouseId={warehouseId} />,
    [warehouseId],
  );
  const empty: BlankProps = state
    ? {icon: 'check-circle', title: t('noneShort.title'), hint: t('noneShort.hint')}
    : {
        icon: 'package',
        title: t('empty.title'),
        hint: t('empty.hint'),
        action: can('catalogue.edit') && {
          label: catalogueText('add'),
          onPress: () => navigation.navigate('EditProduct'),
        },
      };

  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton
            icon="clock"
            label={t('history.title')}
            onPress={() => navigation.navigate('Movements')}
          />
          {can('inventory.warehouses') && (
            <IconButton
              icon="home"
              label={t('warehouses.title')}
              onPress={() => navigation.navigate('Warehouses')}
            />
          )}
        </>
      }>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={catalogueText('search')}
      />
      <ChipBar>
        <WarehouseFilter warehouseId={warehouseId} onChange={setWarehouseId} />
        <Chip label={commonText('all')} isSelected={!state} onPress={() => setState(undefined)} />
        {(['low', 'out'] as const).map(each => (
          <Chip
            key={each}
            label={t(`state.${each}`)}
            isSelected={state === each}
            onPress={() => setState(each)}
          />
        ))}
      </ChipBar>
      <PagedList list={variants} renderRow={renderRow} empty={searchText ? noMatches() : empty} />
      {actions.length > 0 && variants.rows.length > 0 && (
        <FloatingButton icon="repeat" label={t('move')} onPress={menu.open} />
      )}
      {menu.isOpen && <ActionSheet title={t('move')} actions={actions} onClose={menu.close} />}
      {sheet}
    </Screen>
  );
}
