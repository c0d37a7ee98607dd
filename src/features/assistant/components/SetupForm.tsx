import {checkModel, saveAiSettings} from '@domain/assistant/commands';
import {sources, tones, type AiSettings} from '@domain/assistant/records';
import {channelTypes} from '@domain/channels/channelTypes';
import {
  Card,
  ChoiceField,
  FormScreen,
  MultiChoiceField,
  Notice,
  TextField,
  useToast,
} from '@shared/components';
import {useCommandForm, useCommandResult} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useAssistantText} from '../locales';
import {RehearsalChat} from './RehearsalChat';

export function SetupForm({settings: {id, ...defaults}}: {settings: AiSettings}) {
  const t = useAssistantText();
  const common = useCommonText();
  const toast = useToast();
  const model = useCommandResult(checkModel, {}).record;
  const form = useCommandForm(saveAiSettings, {defaults, onDone: () => toast(common('saved'))});
  const optionsOf = (values: typeof tones | typeof sources) =>
    values.map(value => ({value, label: t(`values.aiSettings.${value}`)}));
  return (
    <FormScreen form={form} title={t('title')}>
      {model?.isSetUp === false && <Notice tone="warning" text={t('setup.noModel')} />}
      <Card>
        <TextField
          form={form}
          name="personality"
          lines={4}
          label={t('fields.personality')}
          placeholder={t('setup.personalityExample')}
          hint={t('setup.personalityHint')}
        />
        <ChoiceField form={form} name="tone" label={t('fields.tone')} options={optionsOf(tones)} />
      </Card>
      <Card>
        <MultiChoiceField
          form={form}
          name="allowedSources"
          label={t('fields.allowedSources')}
          hint={t('setup.sourcesHint')}
          options={optionsOf(sources)}
        />
        <MultiChoiceField
          form={form}
          name="startsOn"
          label={t('fields.startsOn')}
          hint={t('setup.startsOnHint')}
          options={channelTypes.map(value => ({value, label: common(`channel.${value}`)}))}
        />
      </Card>
      <RehearsalChat readManner={() => form.getValues()} />
    </FormScreen>
  );
}
