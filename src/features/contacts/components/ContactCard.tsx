import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {openConversation} from '@domain/contacts/commands';
import {spacedPhone} from '@domain/contacts/readPhone';
import type {Contact} from '@domain/contacts/records';
import {useChannels} from '@features/channels/hooks/useChannels';
import {
  ActionSheet,
  Avatar,
  Badge,
  Card,
  Chip,
  Inline,
  Stack,
  Text,
  type Glyph,
  type SheetAction,
} from '@shared/components';
import {useCommandAction, useDisclosure, useOpenLink} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {shownName} from '../services/contactTexts';

/** The contact's name and tags, with buttons to message, call or email. */
export function ContactCard({contact}: {contact: Contact}) {
  const t = useContactsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {id: contactId, names, company, tags, phones, emails, handles} = contact;
  const conversation = useCommandAction(openConversation, {
    onDone: opened => navigation.navigate('Conversation', opened),
  });
  const openLink = useOpenLink();
  const canReply = useMembership().can('inbox.reply');
  const channels = useChannels().rows.filter(
    ({type, status}) =>
      canReply &&
      status === 'connected' &&
      (handles[type] || (type === 'whatsapp' && phones.length > 0)),
  );

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={names || company} />
        <Stack grow gap="none">
          <Text variant="header">{shownName(contact)}</Text>
          {names && company && company !== names ? <Text color="secondary">{company}</Text> : null}
        </Stack>
      </Inline>
      {tags.length > 0 && (
        <Inline wrap gap="xs">
          {tags.map(tag => (
            <Badge key={tag} icon="tag" label={tag} />
          ))}
        </Inline>
      )}
      {channels.length + phones.length + emails.length > 0 && (
        <Inline wrap>
          <ActionChip
            icon="message-circle"
            label={t('reach.message')}
            actions={channels.map(({id, type, address}) => ({
              label: `${common(`channel.${type}`)} · ${address}`,
              onPress: () => conversation.run({contactId, channelId: id}),
            }))}
          />
          <ActionChip
            icon="phone"
            label={t('reach.call')}
            actions={phones.map(phone => ({
              label: spacedPhone(phone),
              onPress: () => openLink(`tel:${phone}`),
            }))}
          />
          <ActionChip
            icon="mail"
            label={t('reach.email')}
            actions={emails.map(email => ({
              label: email,
              onPress: () => openLink(`mailto:${email}`),
            }))}
          />
        </Inline>
      )}
    </Card>
  );
}

/** Runs the only entry of `actions` directly, and opens a sheet when there are several. */
function ActionChip({
  icon,
  label,
  actions,
}: {
  icon: Glyph;
  label: string;
  actions: Omit<SheetAction, 'icon'>[];
}) {
  const sheet = useDisclosure();
  const [first, second] = actions;
  return (
    first && (
      <>
        <Chip
          kind="button"
          isSelected
          icon={icon}
          label={label}
          onPress={second ? sheet.open : first.onPress}
        />
        {sheet.isOpen && (
          <ActionSheet
            title={label}
            actions={actions.map(action => ({...action, icon}))}
            onClose={sheet.close}
          />
        )}
      </>
    )
  );
}
