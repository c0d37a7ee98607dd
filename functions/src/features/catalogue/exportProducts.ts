import * as commands from '@domain/catalogue/commands';
import {productCells, productHeaders} from '@domain/catalogue/productColumns';
import {csvWriter} from '@domain/csv/writeCsv';
import {groupBy} from '@domain/kernel/lists';
import {handleInSteps} from '@server/core/commands/handle';
import {linkToFile} from '@server/core/files/fileLinks';
import {pagesOf} from '@server/core/store/reading';
import type {Scope} from '@server/core/store/Unit';
import {variantsOfProducts} from './findVariants';

async function* productLines(scope: Scope) {
  const {language} = scope.workspace;
  const csv = csvWriter(scope.workspace);
  yield csv.header(productHeaders(language));
  for await (const products of pagesOf(scope, 'products', {orderBy: 'sortName'}, 150)) {
    const variants = await scope.batch(unit =>
      variantsOfProducts(
        unit,
        products.map(({id}) => id),
      ),
    );
    const byProduct = groupBy(
      variants.filter(({isRetired}) => !isRetired),
      ({productId}) => productId,
    );
    yield csv.lines(
      products.flatMap(product =>
        (byProduct.get(product.id) ?? []).map(variant => productCells(product, variant, language)),
      ),
    );
  }
}

const fileNames = {en: 'products.csv', es: 'productos.csv'};

export const exportProducts = handleInSteps(commands.exportProducts, async steps =>
  linkToFile(
    steps,
    await steps.services.files.save(steps, {
      purpose: 'export',
      name: fileNames[steps.workspace.language],
      mimeType: 'text/csv',
      content: productLines(steps),
    }),
  ),
);
