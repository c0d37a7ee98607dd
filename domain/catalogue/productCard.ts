import type {ChannelType} from '../channels/channelTypes';
import {formatsOf} from '../workspace/formats';
import type {Workspace} from '../workspace/records';
import {priceLabel, priceListOf} from './priceList';
import type {Product, Variant} from './records';

/** In bytes: the least that any channel carries with a photo. */
const longestCaption = 1000;
const longestBlurb = 280;

/** The start of a description, on one line. */
export function blurbOf(description: string, length = longestBlurb): string {
  const letters = [...description.replace(/\s+/g, ' ')];
  return letters.length > length
    ? `${letters
        .slice(0, length)
        .join('')
        .replace(/\s\S*$/, '')}…`
    : letters.join('');
}

/** The words under a product's photo. Lines that do not fit are left off the end. */
export function productCardText(
  product: Product,
  variants: readonly Variant[],
  workspace: Workspace,
  channelType: ChannelType,
): string {
  const formats = formatsOf(workspace);
  const {choices, prices} = priceListOf(product, variants);
  const lines = [
    channelType === 'whatsapp' && !product.name.includes('*') ? `*${product.name}*` : product.name,
    priceLabel(product, formats, workspace.language),
    ...choices,
    ...prices.map(({label, price}) => `${label}: ${formats.money(price)}`),
    ...(product.description ? [`\n${blurbOf(product.description)}`] : []),
  ];
  while (lines.length > 1 && new TextEncoder().encode(lines.join('\n')).length > longestCaption) {
    lines.pop();
  }
  return lines.join('\n');
}
