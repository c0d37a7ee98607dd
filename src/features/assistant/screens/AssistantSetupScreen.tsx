import {useLiveRecord} from '@core/live/useLiveRecord';
import {useDevice} from '@core/runtime/Runtime';
import {aiSettingsId, usualAiSettings} from '@domain/assistant/records';
import {ScreenOfRecord} from '@shared/components';
import {SetupForm} from '../components/SetupForm';
import {SetupSummary} from '../components/SetupSummary';
import {useAssistantText} from '../locales';

export function AssistantSetupScreen() {
  const t = useAssistantText();
  const isEditable = useDevice().kind === 'portal';
  const live = useLiveRecord('aiSettings', aiSettingsId);
  const record = live.status === 'ready' ? (live.record ?? usualAiSettings) : null;
  return (
    <ScreenOfRecord title={t('title')} live={{...live, record}} forEditing={isEditable}>
      {settings =>
        isEditable ? <SetupForm settings={settings} /> : <SetupSummary settings={settings} />
      }
    </ScreenOfRecord>
  );
}
