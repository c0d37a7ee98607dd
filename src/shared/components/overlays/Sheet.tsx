import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {elevation, radius, space} from '../../constants';
import {useCommonText} from '../../locales';
import {themedStyles, useIsWide} from '../../theme/theme';
import {IconButton} from '../basics/IconButton';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';
import {ConfirmContext, discardQuestion, useConfirmDialog} from './Confirmations';
import {Overlay} from './Overlay';
import {ToastOutlet} from './Toasts';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Keeps one height, for content that changes as the user types. */
  isTall?: boolean;
  /** Makes dismissing ask first. */
  hasUnsavedInput?: boolean;
}

const tallSnapPoints = ['90%'];

/** A bottom sheet on a phone and a dialog in a wide window. Mount it to open it. */
export function Sheet({title, onClose, isTall = false, hasUnsavedInput, children}: SheetProps) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const isWide = useIsWide();
  const {confirm, dialog} = useConfirmDialog();

  async function dismiss() {
    if (!hasUnsavedInput || (await confirm(discardQuestion()))) {
      onClose();
    }
  }

  const content = (
    <View style={[styles.content, {paddingBottom: space.xxl + insets.bottom}]}>
      <Inline style={styles.heading}>
        <Text variant="header" role="heading" grow>
          {title}
        </Text>
        <IconButton icon="x" color="secondary" label={t('close')} onPress={dismiss} />
      </Inline>
      <ConfirmContext value={confirm}>{children}</ConfirmContext>
    </View>
  );

  return (
    <Overlay label={title} onDismiss={dismiss}>
      {isWide ? (
        <View style={[styles.dialog, isTall && styles.tallDialog]}>
          <ScrollView keyboardShouldPersistTaps="handled">{content}</ScrollView>
        </View>
      ) : (
        <BottomSheet
          // Left as it is, the library announces the whole sheet as one slider.
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          handleComponent={Handle}
          backgroundComponent={Background}
          enablePanDownToClose={!hasUnsavedInput}
          enableContentPanningGesture={false}
          // Room for over-dragging would show in a browser, which scrolls to the focused control.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? tallSnapPoints : undefined}
          maxDynamicContentSize={height * 0.9}
          topInset={insets.top}
          onClose={onClose}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        </BottomSheet>
      )}
      {dialog}
      <ToastOutlet />
    </Overlay>
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background({style}: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = themedStyles(palette => ({
  content: {gap: space.lg, paddingHorizontal: space.xxl},
  heading: {marginRight: -space.md, marginBottom: -space.sm},
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handleArea: {alignItems: 'center', paddingVertical: space.sm},
  handle: {width: 40, height: 4, borderRadius: radius.pill, backgroundColor: palette.divider},
  dialog: {
    width: 500,
    maxHeight: '85%',
    paddingTop: space.md,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: palette.card,
    boxShadow: elevation.high,
  },
  tallDialog: {height: 640},
}));
