import {StyleSheet} from 'react-native';
import {IconButton, Inline, ProgressBar, Stack, Text} from '@shared/components';
import {space} from '@shared/constants';
import {usePlayback} from '../../hooks/usePlayback';
import {useInboxText} from '../../locales';

/** Such as `1:07`. */
export function stopwatch(milliseconds: number) {
  const seconds = Math.floor(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function AudioPlayer({url}: {url: string | undefined}) {
  const t = useInboxText();
  const {isPlaying, isStarting, position, length, toggle} = usePlayback(url);
  return (
    <Inline style={styles.player}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        color="primary"
        label={t(isPlaying ? 'media.pause' : 'media.play')}
        disabled={!url || isStarting}
        onPress={toggle}
      />
      <Stack grow>
        <ProgressBar label={t('media.position')} done={position} total={length} />
      </Stack>
      <Text variant="meta" color="secondary">
        {stopwatch(position || length)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({player: {paddingRight: space.md}});
