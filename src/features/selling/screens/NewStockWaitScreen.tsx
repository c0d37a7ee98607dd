import type {ScreenProps} from '@core/features/screens';
import {waitForStock} from '@domain/selling/commands';
import {VariantField} from '@features/catalogue/components/VariantPicker';
import {ContactField} from '@features/contacts/components/ContactField';
import {inventoryText} from '@features/inventory/locales';
import {Card, FormScreen, Notice, NumberField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useSellingText} from '../locales';

export function NewStockWaitScreen({route, navigation}: ScreenProps<'NewStockWait'>) {
  const t = useSellingText();
  const form = useCommandForm(waitForStock, {
    defaults: {contactId: '', variantId: '', ...route.params, qty: 1},
    onDone: navigation.goBack,
  });
  return (
    <FormScreen form={form} title={t('waits.forStock')} submitLabel={t('waits.submit')}>
      <Notice text={t('waits.stockHint')} />
      <Card>
        <ContactField form={form} name="contactId" label={commonText('fields.contactId')} />
        <VariantField form={form} name="variantId" />
        <NumberField form={form} name="qty" label={inventoryText('fields.qty')} />
      </Card>
    </FormScreen>
  );
}
