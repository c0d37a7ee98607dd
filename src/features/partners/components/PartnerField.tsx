import type {FieldValues} from 'react-hook-form';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {Avatar, Button, PickerButton, SearchSheet} from '@shared/components';
import {useDisclosure, useField, type FieldProps} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {usePartnersText} from '../locales';

/** Holds a partner's id, or null. */
export function PartnerField<Values extends FieldValues>({
  form,
  name,
  ...caption
}: FieldProps<Values>) {
  const t = usePartnersText();
  const {value, onChange, error} = useField<string | null, Values>(form, name);
  const {record} = useLiveRecord('partners', value);
  const sheet = useDisclosure();

  function clear() {
    sheet.close();
    onChange(null);
  }

  return (
    <>
      <PickerButton
        {...caption}
        error={error}
        text={value ? record?.name : commonText('none')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchSheet
          title={caption.label}
          collection="partners"
          query={{orderBy: 'sortName'}}
          describe={partner => ({label: partner.name, leading: <Avatar name={partner.name} />})}
          header={() =>
            value ? <Button variant="outline" label={t('noPartner')} onPress={clear} /> : null
          }
          empty={{icon: 'briefcase', title: t('empty.title'), hint: t('empty.elsewhere')}}
          onPick={({id}) => onChange(id)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
