import type {FieldValues} from 'react-hook-form';
import {useLiveRecord} from '@core/live/useLiveRecord';
import type {Variant} from '@domain/catalogue/records';
import {stockStates} from '@domain/inventory/stock';
import {isPresent} from '@domain/kernel/lists';
import {stockLabel} from '@features/inventory/components/StockBadge';
import {Photo, PickerButton, SearchSheet} from '@shared/components';
import {useDisclosure, useField, useFormat, type FieldProps} from '@shared/hooks';
import {useNoProducts} from '../hooks/useNoProducts';
import {useCatalogueText} from '../locales';

interface PickerProps {
  /** Leaves out services. */
  stockedOnly?: boolean;
  onPick(variant: Variant): unknown;
  onClose(): void;
}

export function VariantPicker({stockedOnly, ...sheet}: PickerProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const empty = useNoProducts();
  const describe = (variant: Variant) => ({
    label: variant.name,
    hint: [variant.sku, format.money(variant.price), variant.isStocked && stockLabel(variant)]
      .filter(isPresent)
      .join(' · '),
    leading: <Photo fileId={variant.photo} icon="tag" />,
  });
  return (
    <SearchSheet
      {...sheet}
      title={t('pick')}
      collection="variants"
      query={{
        where: stockedOnly ? {stockState: {in: stockStates}} : {active: true},
        orderBy: 'sortName',
      }}
      describe={describe}
      empty={empty}
    />
  );
}

/** Holds the id of a variant that carries stock. */
export function VariantField<Values extends FieldValues>({
  form,
  name,
}: Omit<FieldProps<Values>, 'label'>) {
  const t = useCatalogueText();
  const field = useField<string, Values>(form, name);
  const {record} = useLiveRecord('variants', field.value);
  const sheet = useDisclosure();
  return (
    <>
      <PickerButton
        label={t('records.products')}
        icon="tag"
        text={record?.name}
        hint={record ? stockLabel(record) : undefined}
        error={field.error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <VariantPicker stockedOnly onPick={({id}) => field.onChange(id)} onClose={sheet.close} />
      )}
    </>
  );
}
