import {Feather, type FeatherIconName} from '@react-native-vector-icons/feather/static';
import {usePalette} from '../../theme/theme';
import type {TextColor} from './Text';

export type Glyph = FeatherIconName;

interface Props {
  name: Glyph;
  size?: number;
  color?: TextColor;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({name, size = 20, color = 'secondary'}: Props) {
  return <Feather name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
