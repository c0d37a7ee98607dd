import {formatCustomValue} from '@domain/contacts/customFields';
import type {ContactDetails} from '@domain/contacts/details';
import {spacedPhone} from '@domain/contacts/readPhone';
import {ChannelTile, Group, GroupRow} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCustomFields} from '../hooks/useCustomFields';
import {useContactsText} from '../locales';
import {channelsOf} from '../services/contactTexts';

interface Props {
  details: ContactDetails;
  /** Rows to show before the default ones. */
  leading?: {label: string; value: string}[];
  title?: string;
  footnote?: string;
}

/** A row for each detail that has a value. */
export function DetailsGroup({details, leading = [], ...captions}: Props) {
  const t = useContactsText();
  const format = useFormat();
  const channels = channelsOf(details);
  const rows = [
    ...leading,
    {label: t('label.phones'), value: details.phones.map(spacedPhone).join('\n')},
    {label: t('label.emails'), value: details.emails.join('\n')},
    {label: t('label.address'), value: details.address},
    ...useCustomFields().rows.map(({id, name, type}) => ({
      label: name,
      value: formatCustomValue(details.customFields[id], type, format),
    })),
  ];
  return (
    <Group {...captions}>
      {rows.map(
        ({label, value}, index) =>
          value !== '' && <GroupRow key={index} label={value} hint={label} />,
      )}
      {channels.length > 0 && (
        <GroupRow
          label={t('fields.handles')}
          trailing={channels.map(type => (
            <ChannelTile key={type} type={type} size={24} />
          ))}
        />
      )}
    </Group>
  );
}
