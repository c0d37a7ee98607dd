import {useWatch} from 'react-hook-form';
import type {ScreenProps} from '@core/features/screens';
import {placeHold} from '@domain/inventory/commands';
import {addDays} from '@domain/time/zonedTime';
import {VariantField} from '@features/catalogue/components/VariantPicker';
import {ContactField} from '@features/contacts/components/ContactField';
import {stockLabel} from '@features/inventory/components/StockBadge';
import {useStockLevels} from '@features/inventory/hooks/useWarehouses';
import {inventoryText} from '@features/inventory/locales';
import {Card, DateTimeField, FormScreen, NumberField, SelectField} from '@shared/components';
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
  const levels = useStockLevels(useWatch({control: form.control, name: 'variantId'}));
  const places = levels.map(level => ({
    value: level.warehouse.id,
    label: level.warehouse.name,
    hint: stockLabel({onHand: level.qty, held: level.held}),
  }));
  return (
    <FormScreen form={form} title={t('holds.new')} submitLabel={t('holds.submit')}>
      <Card>
        <ContactField form={form} name="contactId" label={commonText('fields.contactId')} />
        <VariantField form={form} name="variantId" />
        <NumberField form={form} name="qty" label={inventoryText('fields.qty')} />
        {places.length > 1 && (
          <SelectField
            form={form}
            name="warehouseId"
            label={inventoryText('records.warehouses')}
            options={[{value: null, label: t('holds.anywhere')}, ...places]}
          />
        )}
        <DateTimeField form={form} name="until" label={t('fields.until')} hint={t('holds.hint')} />
      </Card>
    </FormScreen>
  );
}
