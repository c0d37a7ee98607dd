import {useCallback, useState} from 'react';
import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {useDevice} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {exportProducts} from '@domain/catalogue/commands';
import type {Product} from '@domain/catalogue/records';
import {toggled} from '@domain/kernel/lists';
import {
  ActionMenu,
  Button,
  Chip,
  ChipBar,
  FloatingButton,
  IconButton,
  Inline,
  noMatches,
  PagedList,
  Screen,
  SearchBar,
  type BlankProps,
} from '@shared/components';
import {useAction, useSearch} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {ProductRow} from '../components/ProductRow';
import {useCatalogueText} from '../locales';

export function CatalogueScreen({navigation}: ScreenProps<'Catalogue'>) {
  const t = useCatalogueText();
  const {can} = useMembership();
  const [typed, setTyped] = useState('');
  const [active, setActive] = useState(true);
  const [chosen, setChosen] = useState<string[] | null>(null);
  const products = useSearch('products', typed, {where: {active}, orderBy: 'sortName'});
  const add = can('catalogue.edit') && {
    label: t('add'),
    onPress: () => navigation.navigate('EditProduct'),
  };
  const {shareFile} = useDevice();
  const makeExport = useCommand(exportProducts);
  const exporting = useAction(async () => shareFile(await makeExport({})));
  const hasProducts = active && products.rows.length > 0;

  const renderRow = useCallback(
    (product: Product) => (
      <ProductRow
        product={product}
        isChosen={chosen?.includes(product.id)}
        onPress={() =>
          chosen
            ? setChosen(toggled(chosen, product.id))
            : navigation.navigate('Product', {productId: product.id})
        }
      />
    ),
    [navigation, chosen],
  );
  const empty: BlankProps = active
    ? {icon: 'tag', title: t('empty.title'), hint: t('empty.hint'), action: add}
    : {icon: 'archive', title: t('noneArchived.title'), hint: t('noneArchived.hint')};

  const actions = (
    <>
      {hasProducts && (
        <IconButton
          icon="file-text"
          label={t('pdf.title')}
          onPress={() => navigation.navigate('CataloguePdf')}
        />
      )}
      <ActionMenu
        title={t('title')}
        actions={[
          hasProducts && {
            icon: 'check-square',
            label: t('pdf.choose'),
            onPress: () => setChosen([]),
          },
          add && {
            icon: 'upload',
            label: t('import.title'),
            onPress: () => navigation.navigate('ImportProducts'),
          },
          add && {icon: 'download', label: t('export'), onPress: exporting.run},
        ]}
      />
    </>
  );
  const footer = chosen && (
    <Inline>
      <Button variant="outline" label={commonText('cancel')} onPress={() => setChosen(null)} />
      <Button
        grow
        label={t('pdf.ofChosen', {count: chosen.length})}
        disabled={chosen.length === 0}
        onPress={() => navigation.navigate('CataloguePdf', {only: chosen.join(',')})}
      />
    </Inline>
  );

  return (
    <Screen title={t('title')} actions={!chosen && actions} footer={footer}>
      <SearchBar value={typed} onChangeText={setTyped} placeholder={t('search')} />
      {!chosen && (
        <ChipBar>
          <Chip label={t('active')} isSelected={active} onPress={() => setActive(true)} />
          <Chip label={t('archived')} isSelected={!active} onPress={() => setActive(false)} />
        </ChipBar>
      )}
      <PagedList list={products} renderRow={renderRow} empty={typed ? noMatches() : empty} />
      {add && hasProducts && !chosen && <FloatingButton {...add} />}
    </Screen>
  );
}
