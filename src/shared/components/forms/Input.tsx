import {useState, type PropsWithChildren, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {radius, space, touchTarget, typeScale} from '../../constants';
import {useCommonText} from '../../locales';
import {themedStyles, usePalette} from '../../theme/theme';
import {Icon, type Glyph} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export interface CaptionProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function Captioned({label, hint, error, children}: PropsWithChildren<CaptionProps>) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="meta" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  isRound?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare text box. In a form, use `TextField`, which labels it. */
export function Input({
  isInvalid,
  isRound,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        isFocused && !isInvalid && styles.focused,
        isInvalid && styles.invalid,
      ]}>
      {leading}
      <TextInput
        {...props}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.placeholder}
        style={[styles.input, !trailing && styles.lastInBox, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

interface SearchProps {
  value: string;
  onChangeText(text: string): void;
  placeholder?: string;
}

export function SearchInput({placeholder, ...props}: SearchProps) {
  const t = useCommonText();
  const label = placeholder ?? t('search');
  return (
    <Input
      {...props}
      isRound
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={<Icon name="search" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="x"
            color="secondary"
            label={t('clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

/** A search field at the top of a screen. */
export function SearchBar(props: SearchProps) {
  return (
    <View style={useStyles().searchBar}>
      <SearchInput {...props} />
    </View>
  );
}

interface PickerButtonProps extends CaptionProps {
  /** What is chosen, in words. */
  text: string | undefined;
  icon?: Glyph;
  onPress(): void;
}

/** Looks like a field, and opens whatever picks its value. */
export function PickerButton({
  text,
  icon = 'chevron-down',
  onPress,
  ...caption
}: PickerButtonProps) {
  const t = useCommonText();
  const styles = useStyles();
  const shown = text || t('choose');
  return (
    <Captioned {...caption}>
      <Touchable
        aria-label={`${caption.label}: ${shown}`}
        onPress={onPress}
        style={[styles.box, styles.lastInBox, caption.error ? styles.invalid : null]}>
        <Text variant="input" color={text ? 'text' : 'placeholder'} numberOfLines={1} grow>
          {shown}
        </Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </Captioned>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    minHeight: touchTarget + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.field,
    backgroundColor: palette.field,
  },
  round: {borderRadius: radius.sheet},
  focused: {borderColor: palette.primary, boxShadow: `0px 0px 0px 1px ${palette.primary}`},
  invalid: {borderColor: palette.error},
  // The box shows the focus, in place of a browser's own ring.
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    paddingLeft: 0,
    paddingVertical: 11,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lastInBox: {paddingRight: space.md},
  searchBar: {paddingHorizontal: space.lg, paddingTop: space.md},
}));
