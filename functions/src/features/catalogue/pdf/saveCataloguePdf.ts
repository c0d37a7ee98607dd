import pLimit from 'p-limit';
import {mostProductsInPdf} from '@domain/catalogue/commands';
import {megabytes, type StoredFile} from '@domain/files/records';
import {groupBy} from '@domain/kernel/lists';
import {Refusal} from '@domain/kernel/Refusal';
import {formatsOf} from '@domain/workspace/formats';
import {savePdf} from '@server/core/pdf/pdfFiles';
import {renderPdf} from '@server/core/pdf/renderPdf';
import type {Scope, Unit} from '@server/core/store/Unit';
import {variantsOfProducts} from '../findVariants';
import {drawCatalogue} from './drawCatalogue';

/** What all the photos together may take of the 16 MB that a file can be. */
const photoBudget = megabytes(12);
const photosAtOnce = 8;
/** Sides in pixels, tried in turn until a photo fits its share. */
const smallerSides = [340, 260, 180, 100];

const titles = {en: 'Catalogue', es: 'Catálogo'};

async function photoWithin(scope: Scope, fileId: string, mostBytes: number) {
  const thumbnail = await scope.services.files.readThumbnail(scope, fileId);
  if (!thumbnail || thumbnail.length <= mostBytes) {
    return thumbnail;
  }
  const {default: sharp} = await import('sharp');
  for (const side of smallerSides) {
    const smaller = await sharp(thumbnail)
      .resize(side, side, {withoutEnlargement: true})
      .jpeg({quality: 60})
      .toBuffer();
    if (smaller.length <= mostBytes) {
      return smaller;
    }
  }
  return null;
}

async function readProducts({store}: Unit, productIds?: string[]) {
  const products = productIds
    ? (await store.products.getMany(productIds)).filter(({active}) => active)
    : await store.products.find({where: {active: true}, limit: mostProductsInPdf + 1});
  if (products.length === 0) {
    throw new Refusal('catalogue-empty');
  }
  if (products.length > mostProductsInPdf) {
    throw new Refusal('catalogue-too-large', {values: {limit: mostProductsInPdf}});
  }
  return products;
}

export async function saveCataloguePdf(scope: Scope, productIds?: string[]): Promise<StoredFile> {
  const {workspace, services} = scope;
  const products = await scope.batch(unit => readProducts(unit, productIds));
  const share = photoBudget / products.filter(({photos}) => photos.length > 0).length;
  const limited = pLimit(photosAtOnce);
  const [variants, covers] = await Promise.all([
    scope.batch(unit =>
      variantsOfProducts(
        unit,
        products.map(({id}) => id),
      ),
    ),
    Promise.all(
      products.map(({photos: [cover]}) =>
        cover ? limited(photoWithin, scope, cover, share) : null,
      ),
    ),
  ]);
  const byProduct = groupBy(
    variants.filter(({active}) => active),
    ({productId}) => productId,
  );
  const entries = products.map((product, index) => ({
    product,
    variants: byProduct.get(product.id) ?? [],
    photo: covers[index] ?? null,
  }));

  const title = titles[workspace.language];
  const content = await renderPdf(
    scope,
    {title, subtitle: formatsOf(workspace).date(services.clock())},
    pages => drawCatalogue(pages, workspace, entries),
  );
  return savePdf(scope, 'catalogue', `${title} ${workspace.name}`, content);
}
