import {Linking} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {openConversation} from '@domain/contacts/commands';
import {spacedPhone} from '@domain/contacts/readPhone';
import type {Contact} from '@domain/contacts/records';
import {Refusal} from '@domain/kernel/Refusal';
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
import {useAction, useCommandAction, useDisclosure} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {shownName} from '../services/contactTexts';

/** Who this is, and the ways to reach them. */
export function ContactCard({contact}: {contact: Contact}) {
  const t = useContactsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const {id: contactId, names, company, tags, phones, emails, handles} = contact;
  const conversation = useCommandAction(openConversation, {
    onDone: opened => navigation.navigate('Conversation', opened),
  });
  const link = useAction((url: string) =>
    Linking.openURL(url).catch(() => Promise.reject(new Refusal('no-app-for-link'))),
  );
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
        <Avatar name={names} />
        <Stack grow gap="none">
          <Text variant="header">{shownName(contact)}</Text>
          {company && company !== names ? <Text color="secondary">{company}</Text> : null}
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
          <WayToReach
            icon="message-circle"
            label={t('reach.message')}
            ways={channels.map(({id, type, address}) => ({
              label: `${common(`channel.${type}`)} · ${address}`,
              onPress: () => conversation.run({contactId, channelId: id}),
            }))}
          />
          <WayToReach
            icon="phone"
            label={t('reach.call')}
            ways={phones.map(phone => ({
              label: spacedPhone(phone),
              onPress: () => link.run(`tel:${phone}`),
            }))}
          />
          <WayToReach
            icon="mail"
            label={t('reach.email')}
            ways={emails.map(email => ({label: email, onPress: () => link.run(`mailto:${email}`)}))}
          />
        </Inline>
      )}
    </Card>
  );
}

/** Acts at once when there is one way, and asks which when there are several. */
function WayToReach({
  icon,
  label,
  ways,
}: {
  icon: Glyph;
  label: string;
  ways: Omit<SheetAction, 'icon'>[];
}) {
  const sheet = useDisclosure();
  const [first, second] = ways;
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
            actions={ways.map(way => ({...way, icon}))}
            onClose={sheet.close}
          />
        )}
      </>
    )
  );
}
