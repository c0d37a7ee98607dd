import {useCallback} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useTeam} from '@core/session/useTeam';
import type {Role} from '@domain/team/records';
import {FloatingButton, PagedList, RecordRow, Screen, Tile} from '@shared/components';
import {useTeamText} from '../locales';

export function RolesScreen({navigation}: ScreenProps<'Roles'>) {
  const t = useTeamText();
  const {members} = useTeam();
  const renderRow = useCallback(
    ({id, name, permissions}: Role) => (
      <RecordRow
        leading={<Tile icon="shield" />}
        title={name}
        subtitle={`${t('roles.members', {count: members.filter(({roleId}) => roleId === id).length})} · ${t('roles.permissions', {count: permissions.length})}`}
        onPress={() => navigation.navigate('Role', {roleId: id})}
      />
    ),
    [t, members, navigation],
  );
  return (
    <Screen title={t('roles.title')}>
      <PagedList
        list={useLiveList('roles', {orderBy: 'name'})}
        renderRow={renderRow}
        empty={{icon: 'shield', title: t('roles.title'), hint: t('roles.appliesAtOnce')}}
      />
      <FloatingButton label={t('roles.add')} onPress={() => navigation.navigate('Role')} />
    </Screen>
  );
}
