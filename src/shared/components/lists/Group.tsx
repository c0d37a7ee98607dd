import {Children, isValidElement, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {elevation, radius, space} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {Icon, type Glyph} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export function SectionTitle({children}: {children: string}) {
  return (
    <Text variant="label" color="secondary" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

/** A few related rows on one card, as in settings. */
export function Group({
  title,
  footnote,
  children,
}: PropsWithChildren<{title?: string; footnote?: string}>) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    rows.length > 0 && (
      <Stack gap="sm">
        {title ? <SectionTitle>{title}</SectionTitle> : null}
        <View style={styles.group}>
          {rows.map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
              {row}
            </View>
          ))}
        </View>
        {footnote ? (
          <Text variant="meta" color="secondary">
            {footnote}
          </Text>
        ) : null}
      </Stack>
    )
  );
}

interface RowProps {
  label: string;
  hint?: string;
  icon?: Glyph;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  value?: string;
  /** In place of the chevron. A row with a button here should have no `onPress` of its own. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): unknown;
}

function RowContent({label, hint, icon, leading, value, isDestructive}: RowProps) {
  const styles = useStyles();
  return (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <Stack grow gap="none">
        <Text variant="rowTitle" color={isDestructive ? 'error' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="meta" color="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

export function GroupRow({onPress, trailing, ...content}: RowProps) {
  const styles = useStyles();
  const children = (
    <>
      <RowContent {...content} />
      {trailing ?? (onPress && !content.isDestructive && <Icon name="chevron-right" size={18} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'hint' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): unknown;
  disabled?: boolean;
  /** Without side padding, to line up with the fields of a form. */
  isFlush?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({isOn, onChange, disabled, isFlush, ...content}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isFlush && styles.flush]}>
      <RowContent {...content} />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  group: {borderRadius: radius.group, backgroundColor: palette.card, boxShadow: elevation.low},
  divided: {borderTopWidth: 1, borderColor: palette.divider},
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  flush: {paddingHorizontal: 0, paddingVertical: space.xs},
  value: {maxWidth: '55%'},
  track: {width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline},
  trackOn: {alignItems: 'flex-end', backgroundColor: palette.primary},
  thumb: {width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.card},
}));
