import {StyleSheet, View} from 'react-native';
import {useAppNavigation} from '@core/features/screens';
import {CountBadge, IconButton} from '@shared/components';
import {useNotifications} from '../hooks/useNotifications';
import {useNotificationsText} from '../locales';

export function NotificationCount() {
  const t = useNotificationsText();
  const {newCount: count} = useNotifications();
  return <CountBadge tone="error" count={count} label={t('new', {count})} />;
}

export function NotificationBell() {
  const t = useNotificationsText();
  const navigation = useAppNavigation();
  return (
    <View>
      <IconButton
        icon="bell"
        label={t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View style={styles.count}>
        <NotificationCount />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {position: 'absolute', top: 0, right: 0, pointerEvents: 'none'},
});
