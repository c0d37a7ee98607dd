import {prospectImport} from '@domain/prospects/commands';
import {ImportFlow} from '@features/imports/components/ImportFlow';
import {useProspectorText} from '../locales';

export function ImportProspectsScreen() {
  const t = useProspectorText();
  return (
    <ImportFlow definition={prospectImport} title={t('import.title')} guide={t('import.guide')} />
  );
}
