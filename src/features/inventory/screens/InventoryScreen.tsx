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
  Photo,
  RecordRow,
  Screen,
  SearchBar,
  type BlankProps,
} from '@shared/components';
import {useDisclosure, useSearch} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {StockBadge} from '../components/StockBadge';
import {useStockActions} from '../hooks/useStockActions';
import {useInventoryText} from '../locales';

export function InventoryScreen({navigation}: ScreenProps<'Inventory'>) {
  const t = useInventoryText();
  const {can} = useMembership();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<StockState>();
  const variants = useSearch('variants', typed, {
    where: {stockState: state ?? {in: stockStates}},
    orderBy: 'sortName',
  });
  const {actions, sheet} = useStockActions();
  const menu = useDisclosure();

  const renderRow = useCallback(
    (variant: Variant) => (
      <RecordRow
        leading={<Photo fileId={variant.photo} icon="package" />}
        title={variant.name}
        subtitle={
          variant.held > 0
            ? `${variant.sku} · ${t('heldCount', {count: variant.held})}`
            : variant.sku
        }
        trailing={<StockBadge variant={variant} />}
        onPress={() => navigation.navigate('StockItem', {variantId: variant.id})}
      />
    ),
    [navigation, t],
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
      <SearchBar value={typed} onChangeText={setTyped} placeholder={catalogueText('search')} />
      <ChipBar>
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
      <PagedList list={variants} renderRow={renderRow} empty={typed ? noMatches() : empty} />
      {actions.length > 0 && variants.rows.length > 0 && (
        <FloatingButton icon="repeat" label={t('move')} onPress={menu.open} />
      )}
      {menu.isOpen && <ActionSheet title={t('move')} actions={actions} onClose={menu.close} />}
      {sheet}
    </Screen>
  );
}
