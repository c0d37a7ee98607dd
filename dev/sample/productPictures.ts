/** Pictures of the sample products, drawn as SVG on a square of 200. */
import sharp from 'sharp';

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({length: count}, (_, index) => draw(index)).join('');
const shade = (path: string) => `<path d="${path}" fill="#000" opacity=".16"/>`;
const zigzag = (y: number) =>
  `<path d="M0 ${y}${repeat(25, () => 'l4-4 4 4')}" fill="none" stroke="#FBF5E9" stroke-width="2"/>`;
const band = (y: number) =>
  zigzag(y) +
  repeat(25, index => `<path d="M${index * 8} ${y + 3}l2.5 3-2.5 3-2.5-3z" fill="#FBF5E9"/>`) +
  zigzag(y + 16);
const fringe = (x: number, y: number, count: number) =>
  repeat(count, index => `M${x + index * 4} ${y}h2v10h-2z`);
const buttons = (y: number, count: number, step: number) =>
  repeat(count, index => `<circle cx="100" cy="${y + index * step}" r="2" fill="#FBF5E9"/>`);
const longSleeves =
  'M84 42q16 10 32 0l24 8q8 3 11 12l19 76-17 5-17-58v75H64V85l-17 58-17-5 19-76q3-9 11-12z';
const sock = (x: number, y: number) => `M${x} ${y}h30v68q0 10-7 16l-28 23c-14 10-30-8-17-20l22-20z`;
const mitten = (x: number) => `M${x} 152v-32l-13-20c-5-11 7-16 13-5V72c0-30 42-30 42 0v80z`;

const shapes = {
  scarf: [
    `M62 58c0-26 76-26 76 0q0 10-6 16v68h-28V84h-4v70H68V74q-6-6-6-16z${fringe(69, 154, 8)}${fringe(105, 142, 7)}`,
    shade('M76 54c6-12 42-12 48 0-10 10-38 10-48 0zM66 72q34 18 68 0v5q-34 18-68 0z') + band(116),
  ],
  sweater: [longSleeves, shade('M80 42q20 22 40 0zM64 152h72v8H64z') + band(76)],
  cardigan: [
    longSleeves,
    shade('M80 42l16 36v82h8V78l16-36zM71 122h18v18H71zM111 122h18v18h-18z') + buttons(88, 5, 15),
  ],
  polo: [
    'M84 44h32l28 10 22 32-20 13-10-14v73H64V85L54 99 34 86l22-32z',
    shade('M84 42l-6 8 12 16 6-6v30h8V60l6 6 12-16-6-8z') + buttons(68, 3, 8),
  ],
  beanie: [
    'M52 122c0-36 16-54 40-57a15 15 0 1 1 16 0c24 3 40 21 40 57h3v30H49v-30z',
    shade('M49 122h102v30H49z') +
      shade(repeat(17, index => `M${51 + index * 6} 122h2v30h-2z`)) +
      band(94),
  ],
  throw: [
    `M46 44h108q6 0 6 6v98H40V50q0-6 6-6z${fringe(41, 148, 30)}`,
    shade('M40 44h120v14H40zM60 44h8v104h-8zM132 44h8v104h-8z') + band(76) + band(116),
  ],
  poncho: [
    'M86 40q14 12 28 0l22 10 40 66-76 50-76-50 40-66z',
    shade('M82 40l18 28 18-28z') + band(86) + zigzag(116) + zigzag(124),
  ],
  socks: [sock(66, 40) + sock(120, 48), shade('M66 40h30v12H66zM120 48h30v12h-30z') + band(72)],
  mittens: [mitten(52) + mitten(118), shade('M40 134h130v20H40z') + band(80)],
} as const;

export type Shape = keyof typeof shapes;

export function drawProduct(shape: Shape, color: string): Promise<Buffer> {
  const [outline, details] = shapes[shape];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 200 200">
    <clipPath id="garment"><path d="${outline}"/></clipPath>
    <pattern id="knit" width="4" height="3" patternUnits="userSpaceOnUse"><path d="M0 0l2 2.5L4 0" fill="none" stroke="#fff" stroke-opacity=".14" stroke-width=".6"/></pattern>
    <rect width="200" height="200" fill="#FAF7F2"/><rect width="200" height="200" fill="${color}" opacity=".14"/>
    <path d="${outline}" opacity=".1" transform="translate(2 3)"/>
    <path d="${outline}" fill="${color}"/><path d="${outline}" fill="url(#knit)"/>
    <g clip-path="url(#garment)">${details}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({quality: 90}).toBuffer();
}
