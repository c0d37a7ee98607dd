import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {radius, space, type Tone} from '../../constants';
import {usePalette} from '../../theme/theme';
import {Icon, type Glyph} from '../basics/Icon';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

const icons: Record<Tone, Glyph> = {
  secondary: 'info',
  primary: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};

interface Props extends PropsWithChildren {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  text?: string;
  /** Numbered, for a guide. */
  steps?: readonly string[];
}

/** A tinted panel that explains, warns or reports an error. Children are its actions. */
export function Notice({tone = 'primary', icon, title, text, steps = [], children}: Props) {
  const palette = usePalette();
  return (
    <Inline
      align="top"
      gap="md"
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.panel,
        {backgroundColor: palette[`${tone}Tint`], borderColor: `${palette[tone]}33`},
      ]}>
      <Icon name={icon ?? icons[tone]} color={tone} />
      <Stack grow gap="xs">
        {title ? <Text variant="strong">{title}</Text> : null}
        {text ? <Text>{text}</Text> : null}
        {steps.map((step, index) => (
          <Inline key={step} align="top">
            <Text variant="strong" color={tone} style={styles.number}>
              {index + 1}.
            </Text>
            <Text grow>{step}</Text>
          </Inline>
        ))}
        {children ? (
          <Inline wrap style={styles.actions}>
            {children}
          </Inline>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  panel: {padding: space.md, borderWidth: 1, borderRadius: radius.group},
  number: {minWidth: space.lg},
  actions: {marginTop: space.xs},
});
