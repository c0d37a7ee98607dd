import {StyleSheet} from 'react-native';
import {space} from '../../constants';
import {commonText} from '../../locales';
import {Button, type ButtonProps} from '../basics/Button';
import {Icon, type Glyph} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

export interface BlankProps {
  icon: Glyph;
  title: string;
  hint: string;
  action?: ButtonProps | false;
}

/** For a search that found nothing. */
export const noMatches = (): BlankProps => ({
  icon: 'search',
  title: commonText('noMatches.title'),
  hint: commonText('noMatches.hint'),
});

/** Stands where content would be, and says what to do next. */
export function Blank({icon, title, hint, action}: BlankProps) {
  return (
    <Stack gap="lg" style={styles.blank}>
      <Icon name={icon} size={48} color="placeholder" />
      <Stack gap="xs" style={styles.words}>
        <Text variant="cardTitle" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {hint}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    paddingVertical: space.page,
  },
  words: {maxWidth: 320},
});
