import {builtInVariables} from '@domain/contacts/customFields';
import {useCustomFields} from '@features/contacts/hooks/useCustomFields';
import {useTemplatesText} from '../locales';

/** A function that gives a variable's name in the user's words. */
export function useVariableLabel() {
  const t = useTemplatesText();
  const fields = useCustomFields().rows;
  return (name: string) => {
    const own = builtInVariables.find(each => each === name);
    return own ? t(`variable.${own}`) : (fields.find(({id}) => id === name)?.name ?? `{{${name}}}`);
  };
}
