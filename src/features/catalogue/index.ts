import type {AppFeature} from '@core/features/AppFeature';
import {deferred} from '@core/features/deferred';
import {catalogueText} from './locales';

declare module '@core/features/screens' {
  interface ScreenParams {
    Catalogue: undefined;
    /** The ids of the chosen products, with commas between. */
    CataloguePdf: {only: string} | undefined;
    EditProduct: {productId: string} | undefined;
    ImportProducts: undefined;
    Product: {productId: string};
  }
}

const permission = 'catalogue.view';

export const catalogueFeature: AppFeature = {
  screens: {
    Catalogue: {
      component: deferred(async () => (await import('./screens/CatalogueScreen')).CatalogueScreen),
      path: 'catalogue',
      permission,
    },
    CataloguePdf: {
      component: deferred(
        async () => (await import('./screens/CataloguePdfScreen')).CataloguePdfScreen,
      ),
      path: 'catalogue/pdf',
      permission,
    },
    EditProduct: {
      component: deferred(
        async () => (await import('./screens/EditProductScreen')).EditProductScreen,
      ),
      path: 'catalogue/edit',
      permission: 'catalogue.edit',
    },
    ImportProducts: {
      component: deferred(
        async () => (await import('./screens/ImportProductsScreen')).ImportProductsScreen,
      ),
      path: 'catalogue/import',
      permission: 'catalogue.edit',
    },
    Product: {
      component: deferred(async () => (await import('./screens/ProductScreen')).ProductScreen),
      path: 'catalogue/products/:productId',
      permission,
    },
  },
  slots: {
    menu: [
      {
        section: 'sell',
        screen: 'Catalogue',
        icon: 'tag',
        label: () => catalogueText('title'),
        permission,
      },
    ],
    composerTools: [
      {
        icon: 'tag',
        label: () => catalogueText('card.tool'),
        permission,
        Sheet: deferred(
          async () => (await import('./components/SendProductSheet')).SendProductSheet,
        ),
      },
    ],
  },
};
