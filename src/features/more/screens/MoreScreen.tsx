import {useNavigationState, CommonActions} from '@react-navigation/native';
import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {SignOutRow} from '@features/account/components/SignOutRow';
import {VerifyEmailNotice} from '@features/account/components/VerifyEmailNotice';
import {Avatar, Group, GroupRow, RecordRow, Screen, ScrollBody} from '@shared/components';
import {useMenu} from '../hooks/useMenu';
import {useMoreText} from '../locales';

export function MoreScreen() {
  const t = useMoreText();
  const navigation = useAppNavigation();
  const {member, role, workspace} = useMembership();
  const isOnlyTab = useNavigationState(state => state.routes.length === 1);
  return (
    <Screen title={isOnlyTab ? workspace.name : t('title')}>
      <ScrollBody>
        <RecordRow
          leading={<Avatar name={member.displayName} />}
          title={member.displayName}
          subtitle={`${role.name} · ${workspace.name}`}
          onPress={() => navigation.navigate('Preferences')}
        />
        <VerifyEmailNotice />
        {useMenu().map(({name, title, entries}) => (
          <Group key={name} title={title}>
            {entries.map(({screen, icon, label}) => (
              <GroupRow
                key={screen}
                icon={icon}
                label={label()}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            ))}
          </Group>
        ))}
        <SignOutRow />
      </ScrollBody>
    </Screen>
  );
}
