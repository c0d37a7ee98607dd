import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Template, TemplateChannel} from '@domain/templates/records';
import {Button, SearchSheet} from '@shared/components';
import {useTemplatesText} from '../locales';

interface Props {
  title: string;
  where: {channel: TemplateChannel; approved?: true};
  onPick(template: Template): void;
  onClose(): void;
}

/** Excludes the standard templates, which are only sent automatically. */
export function TemplatePicker({where, ...sheet}: Props) {
  const t = useTemplatesText();
  const navigation = useAppNavigation();
  const canEdit = useMembership().can('templates.edit');

  function createTemplate() {
    sheet.onClose();
    navigation.navigate('NewTemplate', {channel: where.channel});
  }

  return (
    <SearchSheet
      {...sheet}
      collection="templates"
      query={{where: {...where, use: null}, orderBy: 'sortName'}}
      describe={({name, body, approved, status}) => ({
        label: approved ? name : `${name} · ${t(`values.templates.${status}`)}`,
        hint: body,
      })}
      header={() =>
        canEdit && <Button variant="tinted" icon="plus" label={t('new')} onPress={createTemplate} />
      }
      empty={{
        icon: 'layout',
        title: t(where.approved ? 'empty.noneApproved' : 'empty.title'),
        hint: t(canEdit ? 'empty.hint' : 'empty.askAdmin'),
      }}
    />
  );
}
