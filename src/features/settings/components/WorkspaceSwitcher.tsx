import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useAccount} from '@core/session/Account';
import {useMembership} from '@core/session/Membership';
import {Badge, Group, GroupRow} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useSettingsText} from '../locales';

export function WorkspaceSwitcher() {
  const t = useSettingsText();
  const navigation = useAppNavigation();
  const {workspace, member} = useMembership();
  return (
    <Group title={t('workspaces.title')}>
      {useAccount().memberships.map(({workspaceId}) => (
        <WorkspaceRow key={workspaceId} workspaceId={workspaceId} />
      ))}
      <GroupRow
        icon="log-in"
        label={t('workspaces.join')}
        onPress={() => navigation.navigate('JoinWorkspace')}
      />
      {workspace.ownerId !== member.uid && (
        <GroupRow
          icon="plus"
          label={t('workspaces.create')}
          onPress={() => navigation.navigate('CreateWorkspace')}
        />
      )}
    </Group>
  );
}

function WorkspaceRow({workspaceId}: {workspaceId: string}) {
  const t = useSettingsText();
  const common = useCommonText();
  const {selectWorkspace} = useAccount();
  const label = useLiveRecord('workspaces', workspaceId).record?.name ?? common('loading');
  return useMembership().workspace.id === workspaceId ? (
    <GroupRow
      icon="briefcase"
      label={label}
      trailing={<Badge tone="success" label={t('workspaces.current')} />}
    />
  ) : (
    <GroupRow icon="briefcase" label={label} onPress={() => selectWorkspace(workspaceId)} />
  );
}
