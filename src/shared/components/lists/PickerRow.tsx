import {useDisclosure} from '../../hooks/useDisclosure';
import type {Glyph} from '../basics/Icon';
import {PickerSheet, type Option} from '../overlays/PickerSheet';
import {GroupRow} from './Group';

interface Props<Value> {
  icon: Glyph;
  label: string;
  options: readonly Option<Value>[];
  selected: Value;
  /** Shown when `selected` is not in `options`. */
  fallbackLabel?: string;
  isReadOnly?: boolean;
  onPick(value: Value): unknown;
}

/** A `GroupRow` that shows the selected option and opens a `PickerSheet` to change it. */
export function PickerRow<Value>({
  icon,
  label,
  options,
  selected,
  fallbackLabel,
  isReadOnly,
  onPick,
}: Props<Value>) {
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === selected);
  return (
    <>
      <GroupRow
        icon={icon}
        label={label}
        value={selectedOption?.label ?? fallbackLabel}
        onPress={isReadOnly ? undefined : sheet.open}
      />
      {sheet.isOpen && (
        <PickerSheet
          title={label}
          options={options}
          selected={selected}
          onPick={onPick}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
