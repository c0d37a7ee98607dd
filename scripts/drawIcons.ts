/** `npm run icons` renders every app icon and launch image from the portal's one SVG. */
import {mkdirSync, readFileSync} from 'node:fs';
import {dirname} from 'node:path';
import sharp from 'sharp';

const source = readFileSync('web/public/icon.svg', 'utf8');
const ground = /<rect id="ground"[^>]*>/;

const withCorners = (radius: number) =>
  source.replace(ground, rect => rect.replace(/rx="\d+"/, `rx="${radius}"`));
/** Android shows the middle 72 of an adaptive icon's 108 points, over a background of its own. */
const foreground = source.replace(ground, '').replace('0 0 96 96', '-24 -24 144 144');

const densities = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const iosAssets = 'ios/Hilanda/Images.xcassets';

const images = [
  ...Object.entries(densities).flatMap(([density, scale]) => {
    const folder = `android/app/src/main/res/mipmap-${density}`;
    return [
      {svg: source, size: 48 * scale, path: `${folder}/ic_launcher.png`},
      {svg: withCorners(48), size: 48 * scale, path: `${folder}/ic_launcher_round.png`},
      {svg: foreground, size: 108 * scale, path: `${folder}/ic_launcher_foreground.png`},
    ];
  }),
  {svg: source, size: 288, path: `${iosAssets}/LaunchMark.imageset/mark@3x.png`},
];

const render = (svg: string, size: number) => sharp(Buffer.from(svg), {density: 800}).resize(size);

async function main() {
  for (const {svg, size, path} of images) {
    mkdirSync(dirname(path), {recursive: true});
    await render(svg, size).toFile(path);
  }
  // Xcode makes the other sizes. The App Store wants it square, and without an alpha channel.
  await render(withCorners(0), 1024)
    .removeAlpha()
    .toFile(`${iosAssets}/AppIcon.appiconset/icon.png`);
}

void main();
