import {CommonActions, StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {ScrollView, View} from 'react-native';
import {useFeatures, type Labelled} from '@core/features/AppFeature';
import {useMembership} from '@core/session/Membership';
import {useMenu} from '@features/more/hooks/useMenu';
import {Icon, Logo, Stack, Text, Touchable} from '@shared/components';
import {radius, space} from '@shared/constants';
import {themedStyles} from '@shared/theme/theme';
import {findParentRouteName, type RootRoutes} from './routes';
import {useTabs} from './useTabs';

interface Props {
  container: NavigationContainerRef<RootRoutes>;
  /** The open tab, then the screens stacked on it. */
  openRoutes: string[];
}

/** In a wide window, the tabs and the menu stand beside the screen. */
export function Sidebar({container, openRoutes}: Props) {
  const styles = useStyles();
  const features = useFeatures();
  const {workspace, member} = useMembership();
  // The sidebar lists the More tab's entries itself.
  const tabs = useTabs().filter(tab => tab.name !== 'More');
  const sections = useMenu();
  const routeNames = [
    ...tabs.map(tab => tab.name),
    ...sections.flatMap(({entries}) => entries.map(entry => entry.screen)),
  ];
  const activeRouteName = openRoutes
    .flatMap(name => findParentRouteName(features, name, routeNames) ?? [])
    .at(-1);

  const openTab = (screen: string) => container.dispatch(StackActions.popTo('Tabs', {screen}));

  /** On top of the tabs, in place of whatever else was open. */
  function openScreen(name: string) {
    const root = container.getRootState();
    container.dispatch({
      ...CommonActions.reset({
        index: 1,
        routes: [{key: root?.routes[0]?.key, name: 'Tabs'}, {name}],
      }),
      target: root?.key,
    });
  }

  return (
    <View role="navigation" style={styles.sidebar}>
      <ScrollView contentContainerStyle={styles.content}>
        <Touchable onPress={() => openScreen('Preferences')} style={styles.workspace}>
          <Logo size={36} />
          <Stack grow gap="none">
            <Text variant="rowTitle" numberOfLines={1}>
              {workspace.name}
            </Text>
            <Text variant="meta" color="secondary" numberOfLines={1}>
              {member.displayName}
            </Text>
          </Stack>
        </Touchable>
        <View>
          {tabs.map(tab => (
            <SidebarLink
              key={tab.name}
              entry={tab}
              isActive={tab.name === activeRouteName}
              onPress={() => openTab(tab.name)}
            />
          ))}
        </View>
        {sections.map(({name, title, entries}) => (
          <View key={name}>
            <Text variant="tag" color="secondary" style={styles.sectionTitle}>
              {title}
            </Text>
            {entries.map(entry => (
              <SidebarLink
                key={entry.screen}
                entry={entry}
                isActive={entry.screen === activeRouteName}
                onPress={() => openScreen(entry.screen)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function SidebarLink({
  entry: {icon, label, Badge},
  isActive,
  onPress,
}: {
  entry: Labelled;
  isActive: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isActive && styles.active]}>
      <Icon name={icon} size={18} color={isActive ? 'primary' : 'secondary'} />
      <Text variant="strong" color={isActive ? 'primary' : 'text'} numberOfLines={1} grow>
        {label()}
      </Text>
      {Badge && <Badge />}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  sidebar: {
    width: 244,
    borderRightWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  content: {gap: space.md, padding: space.md},
  workspace: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xs,
  },
  sectionTitle: {paddingHorizontal: space.md, paddingBottom: space.xs},
  link: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
  },
  active: {backgroundColor: palette.primaryTint},
}));
