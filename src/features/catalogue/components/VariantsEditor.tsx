import {useState} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {mostOptions, mostVariants} from '@domain/catalogue/commands';
import type {ProductOption} from '@domain/catalogue/records';
import {valuesInUse, withOptionValues, withoutOption} from '@domain/catalogue/variantGrid';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import {
  Card,
  Group,
  GroupRow,
  IconButton,
  Inline,
  Stack,
  Text,
  TextField,
} from '@shared/components';
import type {ProductForm} from '../hooks/useProductForm';
import {useCatalogueText} from '../locales';
import {OptionSheet} from './OptionSheet';

export function VariantsEditor({form}: {form: ProductForm}) {
  const t = useCatalogueText();
  const {control} = form;
  const {fields, replace, remove} = useFieldArray({control, name: 'variants'});
  const [optionNames = [], basePrice] = useWatch({control, name: ['optionNames', 'basePrice']});
  const [edited, setEdited] = useState<number | null>(null);
  const variants = () => form.getValues('variants') ?? [];

  function apply(names: string[], rows: ReturnType<typeof variants>) {
    form.setValue('optionNames', names, {shouldDirty: true});
    replace(rows);
    setEdited(null);
  }

  function saveOption(place: number, {name, values}: ProductOption) {
    const rows = withOptionValues(variants(), place, values);
    if (optionNames.some((other, index) => index !== place && fold(other) === fold(name))) {
      throw new Refusal('option-repeated', {field: 'name'});
    }
    if (rows.length > mostVariants) {
      throw new Refusal('too-many-variants', {field: 'values', values: {limit: mostVariants}});
    }
    apply([...optionNames.slice(0, place), name, ...optionNames.slice(place + 1)], rows);
  }

  const removeOption = (place: number) =>
    apply(
      optionNames.filter((_, index) => index !== place),
      withoutOption(variants(), place),
    );

  return (
    <>
      <Group
        title={t('fields.options')}
        footnote={optionNames.length === 0 ? t('options.hint') : undefined}>
        {optionNames.map((name, place) => (
          <GroupRow
            key={name}
            label={name}
            hint={valuesInUse(fields, place).join(', ')}
            onPress={() => setEdited(place)}
          />
        ))}
        {optionNames.length < mostOptions && (
          <GroupRow
            icon="plus"
            label={t('options.add')}
            trailing={false}
            onPress={() => setEdited(optionNames.length)}
          />
        )}
      </Group>
      {fields.map(({id, values = [], price}, index) => (
        <Card key={id}>
          <Stack gap="xs" role="group" aria-label={values.join(' / ') || t('fields.sku')}>
            {values.length > 0 && (
              <Inline>
                <Text variant="rowTitle" grow>
                  {values.join(' / ')}
                </Text>
                {fields.length > 1 && (
                  <IconButton
                    icon="trash-2"
                    color="secondary"
                    label={t('options.removeVariant', {name: values.join(' / ')})}
                    onPress={() => remove(index)}
                  />
                )}
              </Inline>
            )}
            <Inline align="top" gap="md">
              <Stack grow>
                <TextField
                  form={form}
                  name={`variants.${index}.sku`}
                  kind="code"
                  label={t('fields.sku')}
                  placeholder={t('automaticSku')}
                />
              </Stack>
              {(values.length > 0 || Boolean(price)) && (
                <Stack style={styles.price}>
                  <TextField
                    form={form}
                    name={`variants.${index}.price`}
                    kind="decimal"
                    label={t('fields.price')}
                    placeholder={basePrice}
                  />
                </Stack>
              )}
            </Inline>
          </Stack>
        </Card>
      ))}
      {edited !== null && (
        <OptionSheet
          option={{name: optionNames[edited] ?? '', values: valuesInUse(fields, edited)}}
          onSave={option => saveOption(edited, option)}
          onRemove={edited < optionNames.length ? () => removeOption(edited) : undefined}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({price: {width: '36%'}});
