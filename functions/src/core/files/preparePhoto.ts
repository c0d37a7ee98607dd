import {Refusal} from '@domain/kernel/Refusal';

const longestSide = 2048;
const thumbnailSide = 400;
const mostPixels = 60_000_000;

/** Upright, bounded JPEGs. Encoding afresh drops all metadata, the location included. */
export async function preparePhoto(original: Buffer) {
  const {default: sharp} = await import('sharp');
  const render = (source: Buffer, side: number, quality: number) =>
    sharp(source, {limitInputPixels: mostPixels})
      .autoOrient()
      .resize(side, side, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality})
      .toBuffer({resolveWithObject: true});

  const {data: photo, info} = await render(original, longestSide, 82).catch(() => {
    throw new Refusal('not-a-photo');
  });
  const {data: thumbnail} = await render(photo, thumbnailSide, 70);
  return {photo, thumbnail, dimensions: {width: info.width, height: info.height}};
}
