import {useEffect, useRef} from 'react';
import type {TextInputSelectionChangeEvent} from 'react-native';
import {useMembership} from '@core/session/Membership';
import {saveTemplate} from '@domain/templates/commands';
import type {Template, TemplateChannel} from '@domain/templates/records';
import {knownVariables} from '@domain/templates/variables';
import {variablesOf} from '@domain/templates/wording';
import {useCustomFields} from '@features/contacts/hooks/useCustomFields';
import {useCommandForm} from '@shared/hooks';

export function useTemplateForm(
  template: Template | undefined,
  defaultChannel: TemplateChannel,
  onSaved: (templateId: string) => void,
) {
  const {workspace} = useMembership();
  const {
    name = '',
    channel = defaultChannel,
    subject = '',
    body = '',
    category = 'marketing',
    language = workspace.language,
    variables = [],
    buttons = [],
    use = null,
  } = template ?? {};
  const form = useCommandForm(saveTemplate, {
    defaults: {
      templateId: template?.id,
      name,
      channel,
      subject,
      body,
      category,
      language,
      variables,
    },
    onDone: ({templateId}) => onSaved(templateId),
  });
  const known = knownVariables(use, useCustomFields().rows);
  const typed = form.watch();
  const entries = (typed.variables ?? []).map(entry => ({source: '', fallback: '', ...entry}));
  const wording = {
    subject: typed.channel === 'email' ? (typed.subject ?? '') : '',
    body: typed.body,
  };
  const draft = {
    ...wording,
    use,
    buttons,
    channel: typed.channel,
    variables: variablesOf({...wording, variables: entries}, known),
  };

  // Entries are only ever added, so that a fallback outlives a slip in typing its variable.
  const unlisted = draft.variables.filter(
    each => known.includes(each.name) && !entries.some(entry => entry.name === each.name),
  );
  useEffect(() => {
    if (unlisted.length > 0) {
      form.setValue('variables', [...entries, ...unlisted]);
    }
  });

  const cursor = useRef<number>(null);
  function noteCursor({nativeEvent: {selection}}: TextInputSelectionChangeEvent) {
    cursor.current = selection.end < form.getValues('body').length ? selection.end : null;
  }

  function insert(variable: string) {
    const at = cursor.current ?? typed.body.length;
    const upToCursor = `${typed.body.slice(0, at)}{{${variable}}}`;
    form.setValue('body', upToCursor + typed.body.slice(at), {shouldDirty: true});
    cursor.current &&= upToCursor.length;
  }

  return {form, draft, known, entries, noteCursor, insert};
}

export type TemplateEditor = ReturnType<typeof useTemplateForm>;
