import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import type {Instant} from '@domain/kernel/fields';
import {Icon, Inline, Stack, Text, type Glyph} from '@shared/components';
import {elevation, radius, space} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';
import {useInboxText} from '../locales';
import {MessageText} from './message/MessageText';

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
  const secondaryColor = progress ? 'onFill' : 'secondary';
  return (
    <Stack gap="xs" style={progress ? styles.outgoingRow : styles.incomingRow}>
      <View style={[styles.bubble, progress ? styles.outgoing : styles.incoming]}>
        {author ? (
          <Text variant="tag" color={secondaryColor}>
            {author}
          </Text>
        ) : null}
        {children}
        {text ? <MessageText text={text} color={progress ? 'onFill' : 'text'} /> : null}
        <Inline gap="xs" style={styles.timestamp}>
          <Text variant="meta" color={secondaryColor}>
            {[...remarks, format.time(at)].join(' · ')}
          </Text>
          {progress && <Icon name={progressIcons[progress]} size={12} color={secondaryColor} />}
          {progress && (
            <Text variant="meta" color={secondaryColor}>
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
  outgoingRow: {alignItems: 'flex-end'},
  incomingRow: {alignItems: 'flex-start'},
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: radius.bubble,
  },
  outgoing: {borderBottomRightRadius: tail, backgroundColor: palette.primary},
  incoming: {borderBottomLeftRadius: tail, backgroundColor: palette.card, boxShadow: elevation.low},
  timestamp: {alignSelf: 'flex-end'},
}));
