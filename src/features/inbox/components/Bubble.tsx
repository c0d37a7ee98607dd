import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import type {Instant} from '@domain/kernel/fields';
import {Icon, Inline, Stack, Text, type Glyph} from '@shared/components';
import {elevation, radius, space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {useInboxText} from '../locales';

const progressIcons = {
  pending: 'clock',
  sent: 'check',
  delivered: 'check-circle',
  read: 'eye',
  failed: 'alert-circle',
} as const satisfies Record<string, Glyph>;

interface Props extends PropsWithChildren {
  text: string;
  at: Instant;
  /** Set for what the business sends, which sits on the right. */
  progress?: keyof typeof progressIcons;
  author?: string;
  /** Before the time, such as that it was edited. */
  remarks?: string[];
  /** Under the bubble, such as why it failed. */
  below?: ReactNode;
}

export function Bubble({text, at, progress, author, remarks = [], below, children}: Props) {
  const t = useInboxText();
  const styles = useStyles();
  const format = useFormat();
  const quiet = progress ? 'onFill' : 'secondary';
  return (
    <Stack gap="xs" style={progress ? styles.ours : styles.theirs}>
      <View style={[styles.bubble, progress ? styles.outgoing : styles.incoming]}>
        {author ? (
          <Text variant="tag" color={quiet}>
            {author}
          </Text>
        ) : null}
        {children}
        {text ? (
          <Text selectable color={progress ? 'onFill' : 'text'}>
            {text}
          </Text>
        ) : null}
        <Inline gap="xs" style={styles.stamp}>
          <Text variant="meta" color={quiet}>
            {[...remarks, format.time(at)].join(' · ')}
          </Text>
          {progress && <Icon name={progressIcons[progress]} size={12} color={quiet} />}
          {progress && (
            <Text variant="meta" color={quiet}>
              {t(`progress.${progress}`)}
            </Text>
          )}
        </Inline>
      </View>
      {below}
    </Stack>
  );
}

const tail = 4;

const useStyles = themedStyles(palette => ({
  ours: {alignItems: 'flex-end'},
  theirs: {alignItems: 'flex-start'},
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.bubble,
  },
  outgoing: {borderBottomRightRadius: tail, backgroundColor: palette.primary},
  incoming: {borderBottomLeftRadius: tail, backgroundColor: palette.card, boxShadow: elevation.low},
  stamp: {alignSelf: 'flex-end'},
}));
