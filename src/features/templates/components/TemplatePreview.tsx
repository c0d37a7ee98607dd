import {useState} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import type {Template} from '@domain/templates/records';
import {exampleValues} from '@domain/templates/standardDrafts';
import {fillText, valuesFor} from '@domain/templates/variables';
import {ContactPicker} from '@features/contacts/components/ContactField';
import {shownName} from '@features/contacts/services/contactTexts';
import {Badge, Card, Chip, Inline, SectionTitle, Stack, Text} from '@shared/components';
import {radius, space} from '@shared/constants';
import {useDisclosure} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {useTemplatesText} from '../locales';

type Wording = Pick<Template, 'subject' | 'body' | 'buttons'>;

const maxLabelLength = 18;

function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > maxLabelLength
    ? `${characters.slice(0, maxLabelLength - 1).join('')}…`
    : label;
}

export function FilledMessage({
  template: {subject, body, buttons},
  values,
}: {
  template: Wording;
  values: ReadonlyMap<string, string>;
}) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.message}>
      {subject ? <Text variant="strong">{fillText(subject, values)}</Text> : null}
      <Text>{fillText(body, values)}</Text>
      {buttons.length > 0 && (
        <Inline wrap gap="xs">
          {buttons.map(label => (
            <Badge key={label} icon="corner-up-left" label={label} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

/** The message as a real contact would get it. */
export function TemplatePreview({
  template,
}: {
  template: Wording & Pick<Template, 'variables' | 'channel' | 'use'>;
}) {
  const t = useTemplatesText();
  const {workspace, can} = useMembership();
  const picker = useDisclosure();
  const [contactId, setContactId] = useState<string>();
  const [newest = null] = useLiveList(
    'contacts',
    can('contacts.view') ? {orderBy: '-createdAt', pageSize: 1} : null,
  ).rows;
  const contact = useLiveRecord('contacts', contactId).record ?? newest;
  const values = valuesFor(template, {
    workspace,
    contact,
    values: template.use ? exampleValues[workspace.language] : {},
  });
  // WhatsApp would not send an empty value, so its variable stays in view.
  const shown = new Map([...values].filter(([, value]) => value || template.channel === 'email'));
  return (
    <Card>
      <Inline spread>
        <SectionTitle>{t(contact ? 'previewFor' : 'preview')}</SectionTitle>
        {contact && (
          <Chip
            kind="picker"
            icon="user"
            label={truncateLabel(shownName(contact))}
            onPress={picker.open}
          />
        )}
      </Inline>
      <FilledMessage template={template} values={shown} />
      {picker.isOpen && (
        <ContactPicker
          isExistingOnly
          title={t('previewFor')}
          onPick={({id}) => setContactId(id)}
          onClose={picker.close}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  message: {padding: space.lg, borderRadius: radius.group, backgroundColor: palette.primaryTint},
}));
