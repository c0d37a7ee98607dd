import type {PropsWithChildren} from 'react';
import {Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useDevice} from '@core/runtime/Runtime';
import {themedStyles} from '../../theme/theme';

interface Props extends PropsWithChildren {
  label: string;
  /** Called for a tap on the scrim, the Escape key and Android's back button. */
  onDismiss(): void;
}

/** The layer under every sheet and dialog: it dims the app and keeps focus inside. */
export function Overlay({label, onDismiss, children}: Props) {
  const styles = useStyles();
  const {KeyboardFrame} = useDevice();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}>
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardFrame>
          <View style={styles.centre}>
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={onDismiss}
            />
            {children}
          </View>
        </KeyboardFrame>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(palette => ({
  scrim: {flex: 1, backgroundColor: palette.scrim},
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
}));
