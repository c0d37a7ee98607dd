import {useDevice} from '@core/runtime/Runtime';
import {findPlace} from '@domain/prospects/commands';
import {Button, FormSheet, Notice, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import type {Centre} from '../hooks/useCentre';
import {useProspectorText} from '../locales';

interface Props {
  lacksLocation: boolean;
  onFound(centre: Centre): void;
  onClose(): void;
}

export function PlaceSheet({lacksLocation, onFound, onClose}: Props) {
  const t = useProspectorText();
  const common = useCommonText();
  const {openSettings} = useDevice();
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
      {lacksLocation && (
        <Notice tone="warning" text={t('place.noLocation')}>
          {openSettings && (
            <Button
              variant="outline"
              label={common('permission.openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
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
