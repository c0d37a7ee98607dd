import type {InputOf} from '@domain/kernel/defineCommand';
import type {saveSegment} from '@domain/segments/commands';
import {operatorsOf, type Operator} from '@domain/segments/rules';
import {
  Card,
  ChoiceField,
  DateField,
  IconButton,
  Inline,
  MultiChoiceField,
  SelectField,
  Stack,
  TextField,
} from '@shared/components';
import type {Form} from '@shared/hooks';
import {useRuleFields} from '../hooks/useRuleFields';
import {useContactsText} from '../locales';
import {WordsField} from './WordsField';

interface Props {
  form: Form<InputOf<typeof saveSegment>>;
  index: number;
  onRemove?(): void;
}

export function RuleCard({form, index, onRemove}: Props) {
  const t = useContactsText();
  const fields = useRuleFields();
  const path = `rules.${index}` as const;
  const [key, op] = form.watch([`${path}.field`, `${path}.op`]);
  const fieldOf = (wanted: string) => fields.find(({value}) => value === wanted);
  const {type = 'text', options = []} = fieldOf(key) ?? {};

  function startAfresh(picked: string) {
    form.setValue(`${path}.op`, operatorsOf[fieldOf(picked)?.type ?? 'text'][0]);
    form.setValue(`${path}.value`, '');
  }

  function reshapeValue(picked: Operator) {
    const values = [form.getValues(`${path}.value`)].flat().filter(Boolean);
    form.setValue(`${path}.value`, picked === 'in' ? values : (values[0] ?? ''));
  }

  function valueField() {
    const bound = {form, name: `${path}.value`, label: t('rule.value')} as const;
    if (type === 'choice') {
      return op === 'in' ? (
        <MultiChoiceField {...bound} options={options} />
      ) : (
        <SelectField {...bound} options={options} />
      );
    }
    if (type === 'date') {
      return <DateField {...bound} />;
    }
    return op === 'in' ? (
      <WordsField {...bound} />
    ) : (
      <TextField {...bound} kind={type === 'number' ? 'decimal' : 'code'} />
    );
  }

  const operatorLabel = (each: Operator) =>
    type === 'date' && (each === 'gt' || each === 'lt')
      ? t(`rule.date.${each}`)
      : t(`rule.op.${each}`);
  return (
    <Card>
      <Inline align="bottom">
        <Stack grow>
          <SelectField
            form={form}
            name={`${path}.field`}
            label={t(index === 0 ? 'rule.first' : 'rule.next')}
            options={fields}
            onPicked={startAfresh}
          />
        </Stack>
        {onRemove && (
          <IconButton
            icon="trash-2"
            color="secondary"
            label={t('rule.remove')}
            onPress={onRemove}
          />
        )}
      </Inline>
      <ChoiceField
        form={form}
        name={`${path}.op`}
        label={t('rule.condition')}
        options={operatorsOf[type].map(value => ({value, label: operatorLabel(value)}))}
        onPicked={reshapeValue}
      />
      {valueField()}
    </Card>
  );
}
