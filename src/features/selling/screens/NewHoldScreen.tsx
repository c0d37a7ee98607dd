import {useWatch} from 'react-hook-form';
import type {ScreenProps} from '@core/features/screens';
import {placeHold} from '@domain/inventory/commands';
import {addDays} from '@domain/time/zonedTime';
import {VariantField} from '@features/catalogue/components/VariantPicker';
import {ContactField} from '@features/contacts/components/ContactField';
import {WarehouseField} from '@features/inventory/components/WarehouseField';
import {useWarehouses} from '@features/inventory/hooks/useWarehouses';
import {inventoryText} from '@features/inventory/locales';
import {Card, DateTimeField, FormScreen, NumberField} from '@shared/components';
import {useCommandForm, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useSellingText} from '../locales';

export function NewHoldScreen({route, navigation}: ScreenProps<'NewHold'>) {
  const t = useSellingText();
  const tomorrow = addDays(useFormat().dayOf(Date.now()), 1);
  const form = useCommandForm(placeHold, {
    defaults: {
      contactId: '',
      variantId: '',
      ...route.params,
      warehouseId: null,
      qty: 1,
      until: `${tomorrow}T20:00`,
    },
    onDone: navigation.goBack,
  });
  const variantId = useWatch({control: form.control, name: 'variantId'});
  const warehouseCount = useWarehouses().rows.length;
  return (
    <FormScreen form={form} title={t('holds.new')} submitLabel={t('holds.submit')}>
      <Card>
        <ContactField form={form} name="contactId" label={commonText('fields.contactId')} />
        <VariantField form={form} name="variantId" />
        <NumberField form={form} name="qty" label={inventoryText('fields.qty')} />
        {warehouseCount > 1 && (
          <WarehouseField
            form={form}
            name="warehouseId"
            label={inventoryText('records.warehouses')}
            variantId={variantId}
            allowsAny
          />
        )}
        <DateTimeField form={form} name="until" label={t('fields.until')} hint={t('holds.hint')} />
      </Card>
    </FormScreen>
  );
}
