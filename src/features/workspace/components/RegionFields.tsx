import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {useLanguage} from '@core/i18n/defineTexts';
import type {workspaceDetails} from '@domain/workspace/commands';
import {ChoiceField, SelectField} from '@shared/components';
import type {Form} from '@shared/hooks';
import {languageOptions} from '@shared/locales';
import {useWorkspaceText} from '../locales';
import {
  countryOptions,
  currencyOf,
  currencyOptions,
  timeZoneOptions,
  zonesOf,
} from '../services/regions';

interface Props {
  form: Form<z.input<typeof workspaceDetails>>;
  currencyHint?: string;
}

export function RegionFields({form, currencyHint}: Props) {
  const t = useWorkspaceText();
  const language = useLanguage();
  const [country, timeZone] = useWatch({control: form.control, name: ['country', 'timeZone']});
  const countries = useMemo(() => countryOptions(language), [language]);

  function applyCountryDefaults(picked: string) {
    const [firstZone = timeZone] = zonesOf(picked);
    form.setValue('currency', currencyOf(picked));
    form.setValue('timeZone', zonesOf(picked).includes(timeZone) ? timeZone : firstZone);
  }

  return (
    <>
      <SelectField
        form={form}
        name="country"
        label={t('fields.country')}
        options={countries}
        onPicked={applyCountryDefaults}
      />
      <SelectField
        form={form}
        name="currency"
        label={t('fields.currency')}
        hint={currencyHint}
        options={currencyOptions()}
      />
      <SelectField
        form={form}
        name="timeZone"
        label={t('fields.timeZone')}
        options={timeZoneOptions(country, timeZone)}
      />
      <ChoiceField
        form={form}
        name="language"
        label={t('customerLanguage')}
        hint={t('customerLanguageHint')}
        options={languageOptions}
      />
    </>
  );
}
