import {productImport} from '@domain/catalogue/commands';
import {ImportFlow} from '@features/imports/components/ImportFlow';
import {useCatalogueText} from '../locales';

export function ImportProductsScreen() {
  const t = useCatalogueText();
  return (
    <ImportFlow definition={productImport} title={t('import.title')} guide={t('import.guide')} />
  );
}
