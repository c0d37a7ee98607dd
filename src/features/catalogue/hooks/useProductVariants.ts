import {useLiveList} from '@core/live/useLiveList';
import {mostVariants} from '@domain/catalogue/commands';

/** A product's current variants in their order; all in one page unless `pageSize` is given. */
export const useProductVariants = (productId: string | undefined, pageSize = mostVariants) =>
  useLiveList(
    'variants',
    productId ? {where: {productId, isRetired: false}, orderBy: 'position', pageSize} : null,
  );
