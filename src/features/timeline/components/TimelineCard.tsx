import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import type {Instant} from '@domain/kernel/fields';
import {Icon, Inline, Stack, Text, Touchable, type Glyph} from '@shared/components';
import {radius, space, type Tone} from '@shared/constants';
import {useFormat} from '@shared/hooks';
import {themedStyles, usePalette} from '@shared/theme/theme';

interface Props extends PropsWithChildren {
  icon: Glyph;
  /** Green for what is done, blue for what is under way. */
  tone?: Tone;
  title: string;
  text?: string;
  at: Instant;
  onPress?(): void;
  /** An icon button under the time, for a card that has no `onPress`. */
  action?: ReactNode;
}

/** A record on the rail between a customer's messages. */
export function TimelineCard({
  icon,
  tone = 'primary',
  title,
  text,
  at,
  onPress,
  action,
  children,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  const Frame = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, {backgroundColor: palette[tone]}]} />
      </View>
      <Frame onPress={onPress} style={[styles.card, {backgroundColor: palette[`${tone}Tint`]}]}>
        <Inline align="top">
          <Icon name={icon} size={18} color={tone} />
          <Stack grow gap="xs">
            <Text variant="strong">{title}</Text>
            {text ? <Text>{text}</Text> : null}
            {children}
          </Stack>
          <View style={styles.end}>
            <Text variant="meta" color="secondary">
              {format.time(at)}
            </Text>
            {action ? <View style={styles.action}>{action}</View> : null}
          </View>
        </Inline>
      </Frame>
    </View>
  );
}

const dotSize = 12;

const useStyles = themedStyles(palette => ({
  row: {flexDirection: 'row', gap: space.lg, paddingLeft: dotSize / 2},
  rail: {
    width: 2,
    marginVertical: -space.xs,
    alignItems: 'center',
    backgroundColor: palette.divider,
  },
  end: {alignItems: 'flex-end'},
  action: {marginHorizontal: -space.sm, marginBottom: -space.sm},
  dot: {width: dotSize, height: dotSize, marginTop: space.xl, borderRadius: radius.pill},
  card: {
    flex: 1,
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.group,
  },
}));
