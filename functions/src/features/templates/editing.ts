import {Refusal} from '@domain/kernel/Refusal';
import * as commands from '@domain/templates/commands';
import {unsubmitted} from '@domain/templates/records';
import {knownVariables, withTidyVariables} from '@domain/templates/variables';
import {lackingFallback, requireSoundWording, variablesOf} from '@domain/templates/wording';
import {handle} from '@server/core/commands/handle';

export const saveTemplate = handle(
  commands.saveTemplate,
  async ({store, workspace}, {templateId, ...typed}) => {
    const [existing, fields] = await Promise.all([
      templateId ? store.templates.require(templateId) : null,
      store.contactFields.find(),
    ]);
    const {channel, use, buttons} = existing ?? {channel: typed.channel, use: null, buttons: []};
    const known = knownVariables(use, fields);
    const wording = {
      subject: channel === 'email' ? withTidyVariables(typed.subject) : '',
      body: withTidyVariables(typed.body),
    };
    const draft = {
      ...wording,
      channel,
      use,
      buttons,
      name: typed.name,
      variables: variablesOf({...typed, ...wording}, known),
    };

    // Wording from Meta keeps its own variables, such as {{1}}, for as long as it is not changed.
    const isReworded =
      wording.body !== existing?.body.trim() || wording.subject !== existing.subject;
    if (isReworded) {
      if (existing?.status === 'pending') {
        throw new Refusal('template-in-review', {field: 'body'});
      }
      requireSoundWording(draft, known);
    }
    const lacking = lackingFallback(draft)?.name;
    if (lacking) {
      const position = typed.variables.findIndex(({name}) => name === lacking);
      throw new Refusal('fallback-needed', {
        field: `variables.${position}.fallback`,
        values: {name: lacking},
      });
    }

    const {category, language} = existing?.providerId ? existing : typed;
    const {id} = store.templates.put(existing, {
      ...(existing ?? unsubmitted),
      ...draft,
      ...(isReworded && {status: channel === 'email' ? 'approved' : 'draft', reviewNote: null}),
      category,
      language: language ?? workspace.language,
    });
    return {templateId: id};
  },
);

export const deleteTemplate = handle(
  commands.deleteTemplate,
  async ({store: {templates}}, {templateId}) => {
    const template = await templates.require(templateId);
    if (template.use) {
      throw new Refusal('template-is-standard');
    }
    templates.remove(template);
  },
);
