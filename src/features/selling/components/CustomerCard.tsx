import type {PropsWithChildren} from 'react';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {ActionMenu, Avatar, Card, Inline, Stack, Text, type SheetAction} from '@shared/components';
import {commonText} from '@shared/locales';
import {useSellingText} from '../locales';

interface Props extends PropsWithChildren {
  customer: {contactId: string; contactName: string};
  actions: (SheetAction | false)[];
}

/** The frame of a hold or a waiting-list entry: its contact, an action menu and `children`. */
export function CustomerCard({customer: {contactId, contactName}, actions, children}: Props) {
  const t = useSellingText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const name = contactName || commonText('unnamedCustomer');
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={contactName} />
        <Text variant="rowTitle" numberOfLines={2} grow>
          {name}
        </Text>
        <ActionMenu
          title={name}
          label={t('actionsFor', {name})}
          actions={[
            can('contacts.view') && {
              icon: 'user',
              label: t('openContact'),
              onPress: () => navigation.navigate('Contact', {contactId}),
            },
            ...actions,
          ]}
        />
      </Inline>
      <Stack gap="xs">{children}</Stack>
    </Card>
  );
}
