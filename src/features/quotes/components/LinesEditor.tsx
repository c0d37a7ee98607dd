import {useState, type ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {mostLines} from '@domain/quotes/lines';
import {VariantPicker} from '@features/catalogue/components/VariantPicker';
import {Button, Inline, SectionTitle, Stack} from '@shared/components';
import {useDisclosure, type Form} from '@shared/hooks';
import {asLinesForm, freeLine, lineOf, type WithLines} from '../hooks/linesForm';
import {useQuotesText} from '../locales';
import {LineCard} from './LineCard';

/** Shown in one of the lines that the form began with. `choose` puts a variant in that line. */
export type LineNote = (
  startingPlace: number,
  choose: (variant: Parameters<typeof lineOf>[0]) => void,
) => ReactNode;

export function LinesEditor<Values extends WithLines>({
  form: whole,
  noteFor,
}: {
  form: Form<Values>;
  noteFor?: LineNote;
}) {
  const t = useQuotesText();
  const form = asLinesForm(whole);
  const {fields, append, remove} = useFieldArray({control: form.control, name: 'lines'});
  const [startingIds] = useState(() => fields.map(({id}) => id));
  const picker = useDisclosure();

  const chooseFor =
    (index: number): Parameters<LineNote>[1] =>
    variant => {
      const line = lineOf(variant);
      for (const field of ['variantId', 'name', 'unitPrice'] as const) {
        form.setValue(`lines.${index}.${field}`, line[field], {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    };

  return (
    <Stack gap="sm">
      <SectionTitle>{t('fields.lines')}</SectionTitle>
      {fields.map(({id}, index) => (
        <LineCard key={id} form={form} index={index} onRemove={() => remove(index)}>
          {noteFor?.(startingIds.indexOf(id), chooseFor(index))}
        </LineCard>
      ))}
      {fields.length < mostLines && (
        <Inline>
          <Button
            grow
            variant="outline"
            icon="plus"
            label={t('line.addProduct')}
            onPress={picker.open}
          />
          <Button
            grow
            variant="outline"
            icon="plus"
            label={t('line.addText')}
            onPress={() => append(freeLine())}
          />
        </Inline>
      )}
      {picker.isOpen && (
        <VariantPicker
          onPick={variant => append(lineOf(variant), {shouldFocus: false})}
          onClose={picker.close}
        />
      )}
    </Stack>
  );
}
