import {Linking} from 'react-native';
import {Refusal} from '@domain/kernel/Refusal';
import {useAction} from './useAction';

async function openUrl(url: string): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    throw new Refusal('no-app-for-link');
  }
}

/** Returns a function that opens a URL, and shows an error toast if no app handles its scheme. */
export const useOpenLink = () => useAction(openUrl).run;
