import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import type {Device} from '@core/device/Device';
import {FormScroll, KeyboardFrame, Skeleton} from './components';

export function phoneDevice(publicUrl: string, askForGrant: Device['askForGrant']): Device {
  // Left alone, NetInfo would check reachability against Google.
  NetInfo.configure({reachabilityUrl: `${publicUrl}/health`});
  return {
    kind: 'phone',
    region: () => ({
      language: getLocales()[0]?.languageCode ?? 'en',
      country: getCountry(),
      timeZone: getTimeZone(),
    }),
    onNetworkChange: listener => NetInfo.addEventListener(listener),
    askForGrant,
    copyText: async text => Clipboard.setString(text),
    Skeleton,
    KeyboardFrame,
    FormScroll,
  };
}
