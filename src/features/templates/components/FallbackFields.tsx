import {Fragment} from 'react';
import {certainVariables} from '@domain/templates/variables';
import {Card, SectionTitle, SelectField, TextField} from '@shared/components';
import type {TemplateEditor} from '../hooks/useTemplateForm';
import {useVariableLabel} from '../hooks/useVariableLabel';
import {useTemplatesText} from '../locales';

export function FallbackFields({editor: {form, draft, known, entries}}: {editor: TemplateEditor}) {
  const t = useTemplatesText();
  const labelOf = useVariableLabel();
  const shown = entries
    .map(({name}, index) => ({name, index}))
    .filter(
      ({name}) =>
        draft.variables.some(each => each.name === name) &&
        !certainVariables(draft.use).includes(name),
    );
  const sources = [
    {value: '', label: t('form.fixedText')},
    ...known.map(value => ({value, label: labelOf(value)})),
  ];
  return (
    shown.length > 0 && (
      <Card>
        <SectionTitle>{t('form.fallbacks')}</SectionTitle>
        {shown.map(({name, index}) => (
          <Fragment key={name}>
            {!known.includes(name) && (
              <SelectField
                form={form}
                name={`variables.${index}.source`}
                label={t('form.source', {name: labelOf(name)})}
                options={sources}
              />
            )}
            <TextField
              form={form}
              name={`variables.${index}.fallback`}
              label={t('form.fallback', {name: labelOf(name)})}
              kind="code"
            />
          </Fragment>
        ))}
      </Card>
    )
  );
}
