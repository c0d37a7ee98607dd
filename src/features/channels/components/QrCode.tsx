import Svg, {Path, Rect} from 'react-native-svg';
import {encode} from 'uqr';

/** Black on white in both themes, which is what every camera reads. */
export function QrCode({text, size}: {text: string; size: number}) {
  const code = encode(text, {ecc: 'M', border: 4});
  const squares = code.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Rect width={code.size} height={code.size} fill="white" />
      <Path d={squares.join('')} fill="black" />
    </Svg>
  );
}
