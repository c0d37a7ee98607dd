import {contactImport} from '@domain/contacts/commands';
import {ImportFlow} from '@features/imports/components/ImportFlow';
import {useContactsText} from '../locales';

export function ImportContactsScreen() {
  const t = useContactsText();
  return (
    <ImportFlow definition={contactImport} title={t('import.title')} guide={t('import.guide')} />
  );
}
