import {channelTypes} from '@domain/channels/channelTypes';
import {contactSources} from '@domain/contacts/records';
import {builtInRuleFields, ruleFieldOf, type RuleField} from '@domain/segments/rules';
import type {Option} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {useCustomFields} from './useCustomFields';

export interface LabelledRuleField extends Option<string>, Pick<RuleField, 'type'> {
  options: Option<string>[];
}

/** Everything that a segment's rule can be about, in the user's words. */
export function useRuleFields(): LabelledRuleField[] {
  const t = useContactsText();
  const common = useCommonText();
  const optionsOf: Record<string, Option<string>[]> = {
    source: contactSources.map(value => ({value, label: t(`values.contacts.${value}`)})),
    channel: channelTypes.map(value => ({value, label: common(`channel.${value}`)})),
  };
  return [
    ...builtInRuleFields.map(({key, type}) => ({
      value: key,
      type,
      label: t(`label.${key}`),
      options: optionsOf[key] ?? [],
    })),
    ...useCustomFields().rows.map(field => ({
      value: ruleFieldOf(field).key,
      type: field.type,
      label: field.name,
      options: field.choices.map(value => ({value, label: value})),
    })),
  ];
}
