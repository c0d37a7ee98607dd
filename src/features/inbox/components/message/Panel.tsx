import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Icon, Inline, Stack, Text, Touchable, type Glyph} from '@shared/components';
import {radius, space, touchTarget} from '@shared/constants';
import {useOpenLink} from '@shared/hooks';
import {themedStyles} from '@shared/theme/theme';

/** In points: the width of whatever sits inside a bubble beside its text. */
export const partWidth = 220;

interface Props {
  icon: Glyph;
  title: string;
  lines?: readonly string[];
  onPress?(): unknown;
}

/** An inset that reads the same in our bubbles and in the customer's. */
export function Inset({onPress, children}: PropsWithChildren<Pick<Props, 'onPress'>>) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={useStyles().inset}>
      {children}
    </Frame>
  );
}

export function Panel({icon, title, lines = [], onPress}: Props) {
  return (
    <Inset onPress={onPress}>
      <Inline align="top" style={useStyles().padded}>
        <Icon name={icon} size={18} color={onPress ? 'primary' : 'secondary'} />
        <Stack grow gap="none">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text
              key={index}
              variant="meta"
              color="secondary"
              numberOfLines={3}
              selectable={!onPress}>
              {line}
            </Text>
          ))}
        </Stack>
      </Inline>
    </Inset>
  );
}

/** A `Panel` that opens `url`. With an empty `url` it is not pressable. */
export function LinkPanel({url, ...panelProps}: Omit<Props, 'onPress'> & {url: string}) {
  const openLink = useOpenLink();
  return <Panel {...panelProps} onPress={url ? () => openLink(url) : undefined} />;
}

const useStyles = themedStyles(palette => ({
  inset: {
    minWidth: 180,
    minHeight: touchTarget,
    justifyContent: 'center',
    marginVertical: 2,
    borderRadius: radius.tile,
    backgroundColor: palette.page,
  },
  padded: {padding: space.sm},
}));
