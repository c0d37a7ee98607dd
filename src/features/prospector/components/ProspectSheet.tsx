import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {spacedPhone} from '@domain/contacts/readPhone';
import {addAsLead, deleteProspect, type NearbyBusiness} from '@domain/prospects/commands';
import {Button, Icon, Inline, Sheet, Text, type Glyph} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useProspectorText} from '../locales';

interface Props {
  prospect: NearbyBusiness;
  onRemoved(): void;
  onClose(): void;
}

export function ProspectSheet({
  prospect: {id: prospectId, name, category, address, phones, emails, website},
  onRemoved,
  onClose,
}: Props) {
  const t = useProspectorText();
  const {can} = useMembership();
  const navigation = useAppNavigation();
  const adding = useCommandAction(addAsLead, {
    onDone(lead) {
      onClose();
      navigation.navigate('Contact', lead);
    },
  });
  const removal = useCommandAction(deleteProspect, {
    onDone() {
      onClose();
      onRemoved();
    },
  });
  const facts: [Glyph, string][] = [
    ['tag', category],
    ['map-pin', address],
    ['phone', phones.map(spacedPhone).join(', ')],
    ['mail', emails.join(', ')],
    ['globe', website],
  ];

  return (
    <Sheet title={name} onClose={onClose}>
      {facts
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <Inline key={icon} gap="md">
            <Icon name={icon} size={18} />
            <Text selectable grow>
              {text}
            </Text>
          </Inline>
        ))}
      {can('contacts.edit') && (
        <Button
          icon="user-plus"
          label={t('addAsLead')}
          isBusy={adding.isBusy}
          onPress={() => adding.run({prospectId})}
        />
      )}
      {can('contacts.import') && (
        <Button
          variant="caution"
          label={t('remove')}
          isBusy={removal.isBusy}
          onPress={() => removal.run({prospectId})}
        />
      )}
    </Sheet>
  );
}
