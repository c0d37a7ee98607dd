import {useContext, useEffect, useState, type PropsWithChildren} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import {radius, space, touchTarget} from '../../constants';
import {themedStyles} from '../../theme/theme';
import {ScrollToChipContext} from './ChipBar';
import {Icon, type Glyph} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress(): unknown;
  isSelected?: boolean;
  icon?: Glyph;
  /** One of several, one that toggles, one that opens a picker, or one that just acts. */
  kind?: 'radio' | 'checkbox' | 'picker' | 'button';
}

export function Chip({label, onPress, isSelected = false, icon, kind = 'radio'}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  const scrollToChip = useContext(ScrollToChipContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  // Only radio chips: several checkbox or picker chips can be selected at once.
  const scrollsIntoView = scrollToChip !== null && kind === 'radio';

  useEffect(() => {
    if (isSelected && layout) {
      scrollToChip?.(layout);
    }
  }, [isSelected, layout, scrollToChip]);

  return (
    <Touchable
      onPress={onPress}
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      onLayout={scrollsIntoView ? event => setLayout(event.nativeEvent.layout) : undefined}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {kind === 'picker' && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. With `isMultiple`, several may be chosen. */
export function ChipGroup({
  label,
  isMultiple,
  children,
}: PropsWithChildren<{label: string; isMultiple?: boolean}>) {
  return (
    <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  target: {minHeight: touchTarget, maxWidth: '100%', justifyContent: 'center'},
  chip: {
    minWidth: 48,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radius.chip,
    backgroundColor: palette.card,
  },
  selected: {borderColor: palette.primary, backgroundColor: palette.primary},
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
}));
