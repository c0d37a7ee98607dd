import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import type {AppDependencies} from '@core/runtime/AppDependencies';
import {name} from '../../../app.json';
import {App} from '../../App';

export const phonePersistence = getReactNativePersistence(AsyncStorage);

export function registerPhoneApp(dependencies: AppDependencies): void {
  const PhoneApp = () => (
    <KeyboardProvider>
      <App dependencies={dependencies} />
    </KeyboardProvider>
  );
  AppRegistry.registerComponent(name, () => PhoneApp);
}
