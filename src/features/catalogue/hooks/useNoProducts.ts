import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {BlankProps} from '@shared/components';
import {useCatalogueText} from '../locales';

/** What a product picker shows while the catalogue is empty. */
export function useNoProducts(): BlankProps {
  const t = useCatalogueText();
  const navigation = useAppNavigation();
  const canAdd = useMembership().can('catalogue.edit');
  return {
    icon: 'tag',
    title: t('empty.title'),
    hint: t('empty.elsewhere'),
    action: canAdd && {label: t('add'), onPress: () => navigation.navigate('EditProduct')},
  };
}
