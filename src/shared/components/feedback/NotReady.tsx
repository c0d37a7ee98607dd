import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LiveStatus} from '@core/live/LiveSource';
import type {LiveRecord} from '@core/live/useLiveRecord';
import {useDevice} from '@core/runtime/Runtime';
import {radius, space} from '../../constants';
import {useCommonText} from '../../locales';
import {usePalette} from '../../theme/theme';
import {Blank} from './Blank';

const icons = {
  offline: 'wifi-off',
  error: 'alert-circle',
  forbidden: 'lock',
  missing: 'search',
} as const;

interface Props {
  status: Exclude<LiveStatus, 'ready'> | 'missing';
  retry?(): void;
}

/** What shows in place of content that is loading, out of reach or gone. */
export function NotReady({status, retry}: Props) {
  const t = useCommonText();
  const palette = usePalette();
  const {Skeleton} = useDevice();
  if (status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.loading}>
        <Skeleton
          rows={5}
          rowHeight={76}
          gap={space.md}
          radius={radius.card}
          color={palette.divider}
          highlight={palette.card}
        />
      </View>
    );
  }
  return (
    <Blank
      icon={icons[status]}
      title={t(`state.${status}.title`)}
      hint={t(`state.${status}.hint`)}
      action={retry && status === 'error' && {label: t('retry'), onPress: retry}}
    />
  );
}

/** Shows its children once the record is there, and the reason until then. */
export function WithRecord<Row>({
  live,
  children,
}: {
  live: Omit<LiveRecord<Row>, 'isCached'>;
  children(record: Row): ReactNode;
}) {
  const {record, status, retry} = live;
  return record ? (
    children(record)
  ) : (
    <NotReady status={status === 'ready' ? 'missing' : status} retry={retry} />
  );
}

const styles = StyleSheet.create({
  loading: {flexGrow: 1, flexShrink: 1, padding: space.lg, overflow: 'hidden'},
});
