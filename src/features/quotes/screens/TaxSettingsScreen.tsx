import {saveTaxSettings} from '@domain/quotes/commands';
import type {TaxSettings} from '@domain/quotes/records';
import {
  Card,
  FormScreen,
  NumberField,
  ScreenOfRecord,
  SectionTitle,
  Stack,
  SwitchField,
  TextField,
  useToast,
} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useTaxSettings} from '../hooks/useTaxSettings';
import {useQuotesText} from '../locales';

function TaxSettingsForm({settings: {id, ...defaults}}: {settings: TaxSettings}) {
  const t = useQuotesText();
  const toast = useToast();
  const form = useCommandForm(saveTaxSettings, {
    defaults,
    onDone: () => toast(commonText('saved')),
  });
  return (
    <FormScreen form={form} title={t('records.taxSettings')}>
      <Card>
        <TextField
          form={form}
          name="legalName"
          kind="name"
          label={t('fields.legalName')}
          hint={t('tax.printed')}
        />
        <TextField form={form} name="taxId" kind="code" label={t('fields.taxId')} />
        <TextField form={form} name="defaultRate" kind="decimal" label={t('fields.defaultRate')} />
        <SwitchField
          form={form}
          name="pricesIncludeTax"
          label={t('fields.pricesIncludeTax')}
          hint={t('tax.includedHint')}
        />
      </Card>
      <Stack gap="sm">
        <SectionTitle>{t('tax.newQuotes')}</SectionTitle>
        <Card>
          <NumberField form={form} name="validForDays" label={t('fields.validForDays')} />
          <TextField
            form={form}
            name="terms"
            lines={3}
            label={t('fields.terms')}
            hint={t('tax.termsHint')}
          />
        </Card>
      </Stack>
    </FormScreen>
  );
}

export function TaxSettingsScreen() {
  const t = useQuotesText();
  const tax = useTaxSettings();
  return (
    <ScreenOfRecord
      title={t('records.taxSettings')}
      live={{...tax, record: tax.settings}}
      forEditing>
      {settings => <TaxSettingsForm settings={settings} />}
    </ScreenOfRecord>
  );
}
