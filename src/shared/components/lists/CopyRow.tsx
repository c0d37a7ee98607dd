import {StyleSheet} from 'react-native';
import {useDevice} from '@core/runtime/Runtime';
import {space} from '../../constants';
import {useAction} from '../../hooks/useAction';
import {useCommonText} from '../../locales';
import {IconButton} from '../basics/IconButton';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

/** A row of a group that holds a value to be pasted somewhere else. */
export function CopyRow({label, value}: {label: string; value: string}) {
  const t = useCommonText();
  const copy = useAction(useDevice().copyText, {toast: t('copied')});
  return (
    <Inline style={styles.row}>
      <Stack grow gap="none">
        <Text variant="label" color="secondary">
          {label}
        </Text>
        <Text selectable>{value}</Text>
      </Stack>
      <IconButton
        icon="copy"
        color="primary"
        label={t('copy', {what: label})}
        onPress={() => copy.run(value)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.md},
});
