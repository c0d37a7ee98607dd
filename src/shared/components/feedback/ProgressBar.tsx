import {View} from 'react-native';
import {radius, space, type Tone} from '../../constants';
import {themedStyles, usePalette} from '../../theme/theme';

interface Props {
  /** For screen readers. */
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}

export function ProgressBar({label, done, total, tone = 'primary'}: Props) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((100 * done) / total)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: usePalette()[tone]}]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {borderRadius: radius.pill, backgroundColor: palette.divider},
  fill: {height: space.sm, borderRadius: radius.pill},
}));
