import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {templateChannels, type Template, type TemplateChannel} from '@domain/templates/records';
import {templateCategories} from '@domain/templates/WhatsappBusiness';
import {
  Captioned,
  Card,
  Chip,
  ChipGroup,
  ChoiceField,
  FormScreen,
  Notice,
  ScreenOfRecord,
  TextField,
} from '@shared/components';
import {languageOptions} from '@shared/locales';
import {FallbackFields} from '../components/FallbackFields';
import {TemplatePreview} from '../components/TemplatePreview';
import {useTemplateForm} from '../hooks/useTemplateForm';
import {useVariableLabel} from '../hooks/useVariableLabel';
import {useTemplatesText} from '../locales';

export const NewTemplateScreen = ({route}: ScreenProps<'NewTemplate'>) => (
  <TemplateForm defaultChannel={route.params?.channel} />
);

export function EditTemplateScreen({route}: ScreenProps<'EditTemplate'>) {
  const t = useTemplatesText();
  const live = useLiveRecord('templates', route.params.templateId);
  return (
    <ScreenOfRecord forEditing title={t('edit')} live={live}>
      {template => <TemplateForm template={template} />}
    </ScreenOfRecord>
  );
}

const languages = [...languageOptions, {value: 'pt_BR', label: 'Português'}];

function TemplateForm({
  template,
  defaultChannel = 'whatsapp',
}: {
  template?: Template;
  defaultChannel?: TemplateChannel;
}) {
  const t = useTemplatesText();
  const navigation = useAppNavigation();
  const getVariableLabel = useVariableLabel();
  const editor = useTemplateForm(template, defaultChannel, templateId =>
    template ? navigation.goBack() : navigation.replace('Template', {templateId}),
  );
  const {form, draft} = editor;
  const isWhatsapp = draft.channel === 'whatsapp';

  return (
    <FormScreen title={t(template ? 'edit' : 'new')} form={form}>
      {isWhatsapp && template?.approved && (
        <Notice tone="warning" text={t('form.needsNewReview')} />
      )}
      <Card>
        <TextField form={form} name="name" label={t('form.name')} />
        {!template && (
          <ChoiceField
            form={form}
            name="channel"
            label={t('fields.channel')}
            options={templateChannels.map(value => ({
              value,
              label: t(`values.templates.${value}`),
            }))}
          />
        )}
        {!isWhatsapp && <TextField form={form} name="subject" label={t('form.subject')} />}
        <TextField
          form={form}
          name="body"
          label={t('form.body')}
          lines={isWhatsapp ? 5 : 8}
          onSelectionChange={editor.noteCursor}
        />
        <Captioned label={t('form.insert')}>
          <ChipGroup isMultiple label={t('form.insert')}>
            {editor.known.map(name => (
              <Chip
                key={name}
                kind="button"
                icon="plus"
                label={getVariableLabel(name)}
                onPress={() => editor.insert(name)}
              />
            ))}
          </ChipGroup>
        </Captioned>
      </Card>
      <FallbackFields editor={editor} />
      {draft.body !== '' && <TemplatePreview template={draft} />}
      {isWhatsapp && !template?.providerId && (
        <Card>
          <ChoiceField
            form={form}
            name="category"
            label={t('form.category')}
            hint={t('form.categoryHint')}
            options={templateCategories.map(value => ({
              value,
              label: t(`values.templates.${value}`),
            }))}
          />
          <ChoiceField form={form} name="language" label={t('form.language')} options={languages} />
        </Card>
      )}
    </FormScreen>
  );
}
