import {StyleSheet, View} from 'react-native';
import {radius, type Tone} from '../../constants';
import {usePalette} from '../../theme/theme';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';

export const tileSize = 40;

/** The square that leads a row. */
export function Tile({icon, tone = 'primary'}: {icon: Glyph; tone?: Tone}) {
  return (
    <View style={[styles.tile, {backgroundColor: usePalette()[`${tone}Tint`]}]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap(word => /^\p{L}/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

export function Avatar({name}: {name: string}) {
  const initials = initialsOf(name);
  return (
    <View
      aria-hidden
      style={[styles.tile, styles.round, {backgroundColor: usePalette().primaryTint}]}>
      {initials ? (
        <Text variant="strong" color="primary" maxFontSizeMultiplier={1.2}>
          {initials}
        </Text>
      ) : (
        <Icon name="user" color="primary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: tileSize,
    height: tileSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  round: {borderRadius: radius.pill},
});
