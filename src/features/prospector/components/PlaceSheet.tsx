import {findPlace} from '@domain/prospects/commands';
import {FormSheet, Notice, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import type {Centre} from '../hooks/useCentre';
import {useProspectorText} from '../locales';

interface Props {
  lacksLocation: boolean;
  onFound(centre: Centre): void;
  onClose(): void;
}

export function PlaceSheet({lacksLocation, onFound, onClose}: Props) {
  const t = useProspectorText();
  const form = useCommandForm(findPlace, {
    defaults: {address: ''},
    onDone({name, ...point}) {
      onFound({point, city: name});
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('place.title')}
      form={form}
      submitLabel={t('place.submit')}
      onClose={onClose}>
      {lacksLocation && <Notice tone="warning" text={t('place.noLocation')} />}
      <TextField
        form={form}
        name="address"
        label={t('place.address')}
        hint={t('place.hint')}
        kind="name"
        isLast
      />
    </FormSheet>
  );
}
