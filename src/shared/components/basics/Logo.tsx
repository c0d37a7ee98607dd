import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {palettes} from '../../constants';

const {primary, onFill} = palettes.light;

/** A speech bubble with a thread running through it, as in the app's icon. */
export function Logo({size = 56}: {size?: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill={primary} />
      <Path
        d="M34 22h28a16 16 0 0 1 16 16v14a16 16 0 0 1-16 16H42L28 79V66.8A16 16 0 0 1 18 52V38a16 16 0 0 1 16-16z"
        fill={onFill}
      />
      <Path
        d="M29 50c5 0 5-12 11-12s5 14 11 14 5-9 9-11"
        fill="none"
        stroke={primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={68} cy={39} r={3} fill={primary} />
    </Svg>
  );
}
