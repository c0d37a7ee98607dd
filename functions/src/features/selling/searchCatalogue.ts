import type {Variant} from '@domain/catalogue/records';
import {availableOf} from '@domain/inventory/stock';
import {unique} from '@domain/kernel/lists';
import {searchTermsOf, wordsOf} from '@domain/search/searchKeys';
import type {Offering} from '@domain/selling/commands';
import {rankByWords, stemOf} from '@domain/selling/matching';
import {describingWords, tokensOf} from '@domain/selling/orderText';
import type {Unit} from '@server/core/store/Unit';
import {variantsOfProducts} from '@server/features/catalogue/findVariants';

const wordsLookedUp = 5;
const productsPerWord = 20;
const productsOpened = 6;

export const offeringOf = (variant: Variant): Offering => {
  const {id, productId, name, sku, price, isStocked} = variant;
  return {id, productId, name, sku, price, available: isStocked ? availableOf(variant) : null};
};

/** The active variants that some words could mean, best first, with prices and available stock. */
export async function searchCatalogue(
  unit: Unit,
  text: string,
  limit = 10,
): Promise<{offerings: Offering[]; isCertain: boolean}> {
  const codes = tokensOf(text)
    .filter(token => /\d|\w-\w/.test(token))
    .map(token => wordsOf(token).join(''));
  const keys = unique([...codes, ...describingWords(text).map(stemOf)].flatMap(searchTermsOf))
    .filter(key => key.length > 1)
    .sort((a, b) => b.length - a.length)
    .slice(0, wordsLookedUp);
  const found = await Promise.all(
    keys.map(key =>
      unit.store.products.find({
        where: {active: true, searchKeys: {contains: key}},
        orderBy: 'sortName',
        limit: productsPerWord,
      }),
    ),
  );
  const products = unique(found.flat()).map(({id, name, category, options, skus}) => ({
    id,
    sku: '',
    name: [
      name,
      category,
      ...options.flatMap(({values}) => values),
      ...skus,
      ...skus.map(sku => wordsOf(sku).join('')),
    ].join(' '),
  }));
  const likeliest = rankByWords(text, products).ranked.slice(0, productsOpened);

  const variants = (
    await variantsOfProducts(
      unit,
      likeliest.map(({id}) => id),
    )
  ).filter(({active}) => active);
  // Ranking is stable, so sold-out variants come last among equally good matches.
  const offerings = variants
    .map(offeringOf)
    .sort((a, b) => Number(a.available === 0) - Number(b.available === 0));
  const {ranked, isCertain} = rankByWords(text, offerings);
  // Words that name only a category match no variant, and mean all of them.
  return {offerings: (ranked.length > 0 ? ranked : offerings).slice(0, limit), isCertain};
}
