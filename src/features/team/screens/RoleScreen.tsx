import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import type {InputOf} from '@domain/kernel/defineCommand';
import {deleteRole, saveRole} from '@domain/team/commands';
import {covers, without, withPrerequisites} from '@domain/team/grants';
import {permissionAreas, permissionsByArea, type Permission} from '@domain/team/permissions';
import type {Role} from '@domain/team/records';
import {adminRoleId} from '@domain/team/starterRoles';
import {
  Card,
  FormScreen,
  Group,
  IconButton,
  Notice,
  Screen,
  ScreenOfRecord,
  ScrollBody,
  SwitchRow,
  TextField,
} from '@shared/components';
import {useCommandAction, useCommandForm, useField} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTeamText} from '../locales';

export function RoleScreen({route}: ScreenProps<'Role'>) {
  const t = useTeamText();
  const own = useMembership().role.permissions;
  const roleId = route.params?.roleId;
  const live = useLiveRecord('roles', roleId);
  if (!roleId) {
    return <RoleEditor />;
  }
  return (
    <ScreenOfRecord forEditing title={t('records.roles')} live={live}>
      {role =>
        role.id !== adminRoleId && covers(own, role.permissions) ? (
          <RoleEditor role={role} />
        ) : (
          <FixedRole role={role} />
        )
      }
    </ScreenOfRecord>
  );
}

function FixedRole({role}: {role: Role}) {
  return (
    <Screen title={role.name}>
      <ScrollBody>
        <Notice
          icon="lock"
          text={refusalText({
            code: role.id === adminRoleId ? 'admin-role-fixed' : 'beyond-own-permissions',
          })}
        />
        <PermissionSwitches granted={role.permissions} />
      </ScrollBody>
    </Screen>
  );
}

function RoleEditor({role}: {role?: Role}) {
  const t = useTeamText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const onDone = () => navigation.goBack();
  const form = useCommandForm(saveRole, {
    defaults: {roleId: role?.id, name: role?.name ?? '', permissions: role?.permissions ?? []},
    onDone,
  });
  const {value = [], onChange} = useField<Permission[], InputOf<typeof saveRole>>(
    form,
    'permissions',
  );
  const remove = useCommandAction(deleteRole, {
    onDone,
    confirm: {
      title: t('roles.deleteTitle'),
      message: t('roles.deleteMessage'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
  });
  return (
    <FormScreen
      title={role?.name ?? t('roles.add')}
      form={form}
      actions={
        role && (
          <IconButton
            icon="trash-2"
            label={t('roles.delete')}
            onPress={() => remove.run({roleId: role.id})}
          />
        )
      }>
      <Card>
        <TextField
          form={form}
          name="name"
          label={common('fields.name')}
          hint={t('roles.appliesAtOnce')}
        />
      </Card>
      <PermissionSwitches granted={value} onChange={onChange} />
    </FormScreen>
  );
}

function PermissionSwitches({
  granted,
  onChange,
}: {
  granted: Permission[];
  onChange?(permissions: Permission[]): void;
}) {
  const t = useTeamText();
  const {can} = useMembership();
  return permissionAreas.map(area => (
    <Group key={area} title={t(`areas.${area}`)}>
      {permissionsByArea[area].map(permission => (
        <SwitchRow
          key={permission}
          label={t(`values.roles.${permission}`)}
          isOn={granted.includes(permission)}
          disabled={!onChange || !can(permission)}
          onChange={isOn =>
            onChange?.(
              isOn ? withPrerequisites([...granted, permission]) : without(granted, permission),
            )
          }
        />
      ))}
    </Group>
  ));
}
