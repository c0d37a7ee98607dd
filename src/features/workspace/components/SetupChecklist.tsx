import {StyleSheet, View} from 'react-native';
import {useAppNavigation, type PlainScreenName} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useAccount} from '@core/session/Account';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import type {CollectionName} from '@domain/collections';
import {days} from '@domain/time/durations';
import {ActionSheet, Card, Icon, Inline, ProgressBar, Text} from '@shared/components';
import {space} from '@shared/constants';
import {useDisclosure} from '@shared/hooks';
import {useWorkspaceText} from '../locales';

const newFor = days(30);

export function SetupChecklist() {
  const {workspace, member} = useMembership();
  const {hidesChecklist} = useAccount().preferences;
  return (
    workspace.ownerId === member.uid &&
    Date.now() - workspace.createdAt < newFor &&
    !hidesChecklist && <Steps />
  );
}

const useHasAny = (name: CollectionName) => useLiveList(name, {pageSize: 1}).rows.length > 0;

function Steps() {
  const t = useWorkspaceText();
  const navigation = useAppNavigation();
  const {setPreferences} = useAccount();
  const sheet = useDisclosure();
  const steps = [
    {name: 'channel', screen: 'Channels', isDone: useHasAny('channels')},
    {name: 'team', screen: 'Team', isDone: useTeam().members.length > 1},
    {name: 'contacts', screen: 'ImportContacts', isDone: useHasAny('contacts')},
    {name: 'products', screen: 'Catalogue', isDone: useHasAny('products')},
    {name: 'services', screen: 'Services', isDone: useHasAny('services')},
    {name: 'tax', screen: 'TaxSettings', isDone: useHasAny('taxSettings')},
  ] as const satisfies {name: string; screen: PlainScreenName; isDone: boolean}[];
  const progress = {done: steps.filter(({isDone}) => isDone).length, total: steps.length};

  return (
    progress.done < progress.total && (
      <View style={styles.banner}>
        <Card onPress={sheet.open}>
          <Inline>
            <Text variant="rowTitle" grow>
              {t('setup.title')}
            </Text>
            <Text variant="meta" color="secondary">
              {t('setup.progress', progress)}
            </Text>
            <Icon name="chevron-right" size={18} />
          </Inline>
          <ProgressBar label={t('setup.title')} {...progress} />
        </Card>
        {sheet.isOpen && (
          <ActionSheet
            title={t('setup.title')}
            onClose={sheet.close}
            actions={[
              ...steps.map(({name, screen, isDone}) => ({
                icon: isDone ? ('check-circle' as const) : ('circle' as const),
                label: t(`setup.${name}`),
                hint: isDone ? t('setup.done') : undefined,
                onPress: () => navigation.navigate(screen),
              })),
              {
                icon: 'eye-off',
                label: t('setup.hide'),
                onPress: () => setPreferences({hidesChecklist: true}),
              },
            ]}
          />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({banner: {paddingHorizontal: space.lg, paddingTop: space.md}});
