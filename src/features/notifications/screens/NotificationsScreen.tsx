import {useIsFocused, useLinkTo} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import type {Notification} from '@domain/notifications/records';
import {useOwnDocument} from '@features/inbox/hooks/useOwnDocument';
import {
  Badge,
  Card,
  IconButton,
  Inline,
  PagedList,
  Screen,
  Stack,
  Text,
  Tile,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {isNewSince, useNotifications} from '../hooks/useNotifications';
import {useNotificationsText} from '../locales';
import {sentenceOf} from '../services/sentenceOf';
import {topicIcons} from '../services/topicIcons';

export function NotificationsScreen({navigation}: ScreenProps<'Notifications'>) {
  const t = useNotificationsText();
  const {list, readUpTo} = useNotifications();
  const readMark = useOwnDocument('readMarks');
  const isFocused = useIsFocused();
  const newest = list.rows[0]?.at ?? 0;

  // Opening the list clears the badge, while the rows that were new stay marked for this visit.
  const [readBefore, setReadBefore] = useState(readUpTo);
  useEffect(() => {
    setReadBefore(before => before ?? readUpTo);
    if (isFocused && readUpTo !== null && newest > readUpTo) {
      readMark.write({notificationsUpTo: newest});
    }
  }, [readMark, isFocused, readUpTo, newest]);

  const renderRow = useCallback(
    (row: Notification) => (
      <NotificationRow notification={row} isNew={isNewSince(readBefore ?? Infinity, row)} />
    ),
    [readBefore],
  );
  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="sliders"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <PagedList
        list={list}
        renderRow={renderRow}
        empty={{icon: 'bell', title: t('empty.title'), hint: t('empty.hint')}}
      />
    </Screen>
  );
}

function NotificationRow({notification, isNew}: {notification: Notification; isNew: boolean}) {
  const t = useNotificationsText();
  const format = useFormat();
  const linkTo = useLinkTo();
  return (
    <Card onPress={() => linkTo(notification.link)}>
      <Inline gap="md">
        <Tile icon={topicIcons[notification.topic]} tone={isNew ? 'primary' : 'secondary'} />
        <Stack grow gap="none">
          <Text variant={isNew ? 'strong' : 'body'}>{sentenceOf(notification)}</Text>
          <Text variant="meta" color="secondary">
            {format.dayAndTime(notification.at)}
          </Text>
        </Stack>
        {isNew && <Badge tone="primary" label={t('isNew')} />}
      </Inline>
    </Card>
  );
}
