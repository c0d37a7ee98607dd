import {useEffect, useState} from 'react';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {sendTemplate} from '@domain/templates/commands';
import type {Template} from '@domain/templates/records';
import {valuesFor, type Filling} from '@domain/templates/variables';
import type {ComposerToolProps} from '@features/inbox/slots';
import {FormSheet, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useVariableLabel} from '../hooks/useVariableLabel';
import {useTemplatesText} from '../locales';
import {TemplatePicker} from './TemplatePicker';
import {FilledMessage} from './TemplatePreview';

export function SendTemplateSheet({conversation, onClose}: ComposerToolProps) {
  const t = useTemplatesText();
  const {workspace, can} = useMembership();
  const {record} = useLiveRecord('contacts', can('contacts.view') ? conversation.contactId : null);
  const contact = record ?? {names: conversation.contactName, company: '', customFields: {}};
  // The picker closes before it says what was picked, so closing alone does not end this tool.
  const [picked, setPicked] = useState<Template | 'nothing'>();
  useEffect(() => (picked === 'nothing' ? onClose() : undefined), [picked, onClose]);

  if (!picked) {
    return (
      <TemplatePicker
        title={t('send.title')}
        where={{channel: 'whatsapp', approved: true}}
        onPick={setPicked}
        onClose={() => setPicked('nothing')}
      />
    );
  }
  return (
    picked !== 'nothing' && (
      <ValuesSheet
        template={picked}
        conversationId={conversation.id}
        filling={{workspace, contact}}
        onClose={onClose}
      />
    )
  );
}

interface ValuesProps {
  template: Template;
  conversationId: string;
  filling: Filling;
  onClose(): void;
}

function ValuesSheet({template, conversationId, filling, onClose}: ValuesProps) {
  const t = useTemplatesText();
  const labelOf = useVariableLabel();
  const form = useCommandForm(sendTemplate, {
    defaults: {
      templateId: template.id,
      conversationId,
      values: [...valuesFor(template, filling).values()],
    },
    onDone: onClose,
  });
  const typed = form.watch('values') ?? [];
  const values = new Map(template.variables.map(({name}, index) => [name, typed[index] || '…']));
  return (
    <FormSheet title={template.name} form={form} submitLabel={t('send.action')} onClose={onClose}>
      <FilledMessage template={template} values={values} />
      {template.variables.map(({name, source}, index) => (
        <TextField
          key={name}
          form={form}
          name={`values.${index}`}
          label={labelOf(source || name)}
        />
      ))}
    </FormSheet>
  );
}
