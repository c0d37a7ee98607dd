export {palettes, type Palette} from '@domain/brand/palettes';

/** A colour with a meaning. Each has a tint to stand on. */
export type Tone = 'secondary' | 'primary' | 'success' | 'warning' | 'error';

/** Brand colours, darkened until a white logo on them reaches 3:1. */
export const channelColors = {
  whatsapp: '#128C4B',
  instagram: '#C13584',
  messenger: '#0866FF',
  telegram: '#1C8AC4',
  webchat: '#6D4AD6',
  social_comments: '#C2570C',
  onBrand: '#FFFFFF',
};
