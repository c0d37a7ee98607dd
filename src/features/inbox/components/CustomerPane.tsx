import {useLiveRecord} from '@core/live/useLiveRecord';
import {channelTypes} from '@domain/channels/channelTypes';
import {spacedPhone} from '@domain/contacts/readPhone';
import {contactLabel, type Contact} from '@domain/contacts/records';
import {
  Avatar,
  Badge,
  Card,
  ChannelTile,
  Group,
  GroupRow,
  Icon,
  Inline,
  ScrollBody,
  Stack,
  Text,
  WithRecord,
  type Glyph,
} from '@shared/components';
import {useCustomerActions, type CustomerContext} from '@shared/hooks';
import {useCommonText} from '@shared/locales';

export function CustomerPane(customer: CustomerContext) {
  const live = useLiveRecord('contacts', customer.contactId);
  const actions = useCustomerActions(customer);
  return (
    <WithRecord live={live}>
      {contact => (
        <ScrollBody>
          <Summary contact={contact} />
          <Group>
            {actions.map(action => (
              <GroupRow key={action.label} {...action} trailing={false} />
            ))}
          </Group>
        </ScrollBody>
      )}
    </WithRecord>
  );
}

function Summary({contact}: {contact: Contact}) {
  const common = useCommonText();
  const {names, company, phones, emails, address, tags, handles} = contact;
  const details: [Glyph, string[]][] = [
    ['briefcase', [company]],
    ['phone', phones.map(spacedPhone)],
    ['mail', emails],
    ['map-pin', [address]],
  ];
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={names} />
        <Text variant="cardTitle" grow>
          {contactLabel(contact) || common('unnamedCustomer')}
        </Text>
      </Inline>
      {details.flatMap(([icon, values]) =>
        values.filter(Boolean).map(value => (
          <Inline key={icon + value}>
            <Icon name={icon} size={16} />
            <Stack grow>
              <Text selectable>{value}</Text>
            </Stack>
          </Inline>
        )),
      )}
      <Inline wrap gap="xs">
        {channelTypes
          .filter(type => handles[type])
          .map(type => (
            <ChannelTile key={type} type={type} size={22} />
          ))}
        {tags.map(tag => (
          <Badge key={tag} label={tag} />
        ))}
      </Inline>
    </Card>
  );
}
