import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {getCountry, getLocales, getTimeZone} from 'react-native-localize';
import {openSettings} from 'react-native-permissions';
import type {Device} from '@core/device/Device';
import {locateWith} from '../locateWith';
import {FormScroll, KeyboardFrame, Skeleton} from './components';
import {phoneMedia} from './media';
import {requirePermission} from './requirePermission';

export function phoneDevice(publicUrl: string, askForGrant: Device['askForGrant']): Device {
  // Left alone, NetInfo would check reachability against Google.
  NetInfo.configure({reachabilityUrl: `${publicUrl}/health`});
  Geolocation.setRNConfiguration({skipPermissionRequests: true});
  return {
    ...phoneMedia,
    kind: 'phone',
    locate: () => requirePermission('location').then(() => locateWith(Geolocation)),
    openSettings: () => openSettings(),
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
