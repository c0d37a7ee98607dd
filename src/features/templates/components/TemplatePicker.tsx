import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import type {Where} from '@domain/kernel/query';
import type {Template} from '@domain/templates/records';
import {SearchSheet} from '@shared/components';
import {useTemplatesText} from '../locales';

interface Props {
  title: string;
  where: Pick<Where<Template>, 'channel' | 'approved'>;
  onPick(template: Template): void;
  onClose(): void;
}

/** Leaves out the standard templates, which Hilanda sends by itself. */
export function TemplatePicker({where, ...sheet}: Props) {
  const t = useTemplatesText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  return (
    <SearchSheet
      {...sheet}
      collection="templates"
      query={{where: {...where, use: null}, orderBy: 'sortName'}}
      describe={({name, body, approved, status}) => ({
        label: approved ? name : `${name} · ${t(`values.templates.${status}`)}`,
        hint: body,
      })}
      empty={{
        icon: 'layout',
        title: t(where.approved ? 'empty.noneApproved' : 'empty.title'),
        hint: t('empty.whereToAdd'),
        action: can('templates.edit') && {
          label: t('open'),
          onPress: () => navigation.navigate('Templates'),
        },
      }}
    />
  );
}
