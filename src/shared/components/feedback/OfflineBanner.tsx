import {useIsOnline} from '@core/state/slices';
import {space} from '../../constants';
import {useCommonText} from '../../locales';
import {themedStyles} from '../../theme/theme';
import {Icon} from '../basics/Icon';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';

export function OfflineBanner() {
  const t = useCommonText();
  const styles = useStyles();
  return (
    !useIsOnline() && (
      <Inline role="status" aria-live="polite" style={styles.banner}>
        <Icon name="wifi-off" size={14} color="warning" />
        <Text variant="meta" color="warning">
          {t('offlineBanner')}
        </Text>
      </Inline>
    )
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.warningTint,
  },
}));
