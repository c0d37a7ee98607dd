import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {fold} from '@domain/search/searchKeys';
import {space} from '../../constants';
import {Icon} from '../basics/Icon';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Blank, noMatches} from '../feedback/Blank';
import {SearchInput} from '../forms/Input';
import {ShowMoreButton} from '../lists/ShowMoreButton';
import {Sheet} from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  leading?: ReactNode;
}

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  selected?: Value;
  onPick(value: Value): unknown;
  onClose(): void;
}

const searchableFrom = 10;
const pageSize = 30;

/** Picks one of a list that is already at hand. A long list gets a search field. */
export function PickerSheet<Value>({title, options, selected, onPick, onClose}: Props<Value>) {
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(pageSize);
  const isSearchable = options.length >= searchableFrom;
  const matches = options.filter(({label, hint = ''}) =>
    fold(`${label} ${hint}`).includes(fold(search.trim())),
  );

  function pick(value: Value) {
    onClose();
    onPick(value);
  }

  return (
    <Sheet title={title} onClose={onClose} isTall={isSearchable}>
      {isSearchable && <SearchInput value={search} onChangeText={setSearch} />}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, shownCount).map(({value, ...option}) => (
          <OptionRow
            key={String(value)}
            {...option}
            isSelected={value === selected}
            onPress={() => pick(value)}
          />
        ))}
      </View>
      {matches.length > shownCount && (
        <ShowMoreButton onPress={() => setShownCount(shownCount + pageSize)} />
      )}
      {matches.length === 0 && <Blank {...noMatches()} />}
    </Sheet>
  );
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  isSelected?: boolean;
  kind?: 'radio' | 'checkbox';
  onPress(): unknown;
}

export function OptionRow({
  label,
  hint,
  leading,
  isSelected = false,
  kind = 'radio',
  onPress,
}: OptionRowProps) {
  return (
    <Touchable role={kind} aria-checked={isSelected} onPress={onPress} style={styles.option}>
      {leading}
      <Stack grow gap="none">
        <Text variant="rowTitle" color={isSelected ? 'primary' : 'text'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="meta" color="secondary" numberOfLines={2}>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {kind === 'checkbox' ? (
        <Icon
          name={isSelected ? 'check-square' : 'square'}
          color={isSelected ? 'primary' : 'secondary'}
        />
      ) : (
        isSelected && <Icon name="check" color="primary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
});
