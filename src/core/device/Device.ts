/** What the app needs of the device that it runs on. `src/platform` has the real ones. */
import type {AuthCredential} from 'firebase/auth';
import type {ComponentType, PropsWithChildren} from 'react';
import type {ScrollViewProps} from 'react-native';
import type {AppleGrant} from '@domain/account/commands';
import type {Media} from './Media';

export interface DeviceRegion {
  language: string;
  country?: string;
  timeZone: string;
}

export const identityProviders = ['apple', 'google'] as const;
export type IdentityProvider = (typeof identityProviders)[number];

export interface ProviderGrant {
  credential: AuthCredential;
  /** Apple gives the name once, and outside the token. */
  name?: string;
  /** What the server needs to revoke Apple's grant when the account is deleted. */
  apple?: AppleGrant;
}

export interface SkeletonProps {
  rows: number;
  rowHeight: number;
  gap: number;
  radius: number;
  color: string;
  highlight: string;
}

export interface Device extends Media {
  kind: 'phone' | 'portal';
  region(): DeviceRegion;
  /** A hint only: a server that answers is what counts as online. */
  onNetworkChange(listener: () => void): () => void;
  /** Shows the provider's own prompt. Null when the person backs out. */
  askForGrant(provider: IdentityProvider): Promise<ProviderGrant | null>;
  copyText(text: string): Promise<void>;
  /** Refuses with `permission-denied` or `location-unknown`. */
  locate(): Promise<{lat: number; lng: number}>;
  /** Where a denied permission can be granted after all. A browser has no such place to open. */
  openSettings?(): Promise<void>;
  /**
   * Keeps a moving finger from scrolling while `isDragging`, until the returned function is called.
   * Only a browser needs it: there, the start of a scroll cancels the drag.
   */
  guardDrags?(isDragging: () => boolean): () => void;
  Skeleton: ComponentType<SkeletonProps>;
  /** Fills its parent, and shrinks to stay above the keyboard. */
  KeyboardFrame: ComponentType<PropsWithChildren>;
  /** Scrolls the focused field clear of the keyboard. */
  FormScroll: ComponentType<ScrollViewProps>;
}
