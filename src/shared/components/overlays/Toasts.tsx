import {useCallback, useEffect, useState, type PropsWithChildren} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {requiredContext} from '@core/runtime/requiredContext';
import {seconds} from '@domain/time/durations';
import {elevation, headerHeight, radius, space} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {Icon} from '../basics/Icon';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';

interface Toast {
  text: string;
  tone: 'success' | 'news' | 'error';
}

const showingTime = {success: seconds(3), news: seconds(3), error: seconds(7)};
const icons = {success: 'check', news: 'bell', error: 'alert-circle'} as const;

const [ToastContext, useToast] =
  requiredContext<(text: string, tone?: Toast['tone']) => void>('Toasts');
const [OutletContext, useOutlets] = requiredContext<{
  toast: Toast | null;
  top?: object;
  enrol(outlet: object): () => void;
}>('Toasts');

export {useToast};

export function ToastHost({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outlets, setOutlets] = useState<object[]>([]);

  const show = useCallback((text: string, tone: Toast['tone'] = 'success') => {
    setToast({text, tone});
    AccessibilityInfo.announceForAccessibility(text);
  }, []);
  const enrol = useCallback((outlet: object) => {
    setOutlets(all => [...all, outlet]);
    return () => setOutlets(all => all.filter(each => each !== outlet));
  }, []);

  useEffect(() => {
    const timer = toast ? setTimeout(() => setToast(null), showingTime[toast.tone]) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <OutletContext value={{toast, top: outlets.at(-1), enrol}}>
        {children}
        <ToastOutlet />
      </OutletContext>
    </ToastContext>
  );
}

/** Where a toast is drawn. A sheet covers the app, so it has its own, and the topmost one shows. */
export function ToastOutlet() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {toast, top, enrol} = useOutlets();
  const [outlet] = useState({});
  useEffect(() => enrol(outlet), [enrol, outlet]);

  return (
    toast &&
    top === outlet && (
      <View style={[styles.lane, {top: insets.top + headerHeight + space.sm}]}>
        <Inline
          role={toast.tone === 'error' ? 'alert' : 'status'}
          style={[styles.toast, styles[toast.tone]]}>
          <Icon name={icons[toast.tone]} size={18} color="onFill" />
          <Text variant="strong" color="onFill">
            {toast.text}
          </Text>
        </Inline>
      </View>
    )
  );
}

const useStyles = themedStyles(palette => ({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    boxShadow: elevation.high,
  },
  success: {backgroundColor: palette.text},
  news: {backgroundColor: palette.text},
  error: {backgroundColor: palette.error},
}));
