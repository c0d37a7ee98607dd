import {useSlot, type Labelled} from '@core/features/AppFeature';
import {useAppNavigation, type Navigation} from '@core/features/screens';
import type {SheetAction} from '../components/overlays/ActionSheet';

export interface CustomerContext {
  contactId: string;
  /** Set when the action starts from a conversation. */
  conversationId?: string;
}

declare module '@core/features/AppFeature' {
  interface Slots {
    /** Something to do for a customer, offered in their conversations and on their contact. */
    customerActions: Labelled & {
      isOffered?(customer: CustomerContext): boolean;
      open(navigation: Navigation, customer: CustomerContext): void;
    };
  }
}

export function useCustomerActions(customer: CustomerContext): SheetAction[] {
  const navigation = useAppNavigation();
  return useSlot('customerActions')
    .filter(({isOffered}) => isOffered?.(customer) ?? true)
    .map(({icon, label, open}) => ({
      icon,
      label: label(),
      onPress: () => open(navigation, customer),
    }));
}
