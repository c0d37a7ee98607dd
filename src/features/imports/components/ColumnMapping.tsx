import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '@core/i18n/defineTexts';
import type {Mapping} from '@domain/csv/columns';
import type {ImportPreview} from '@domain/imports/defineImport';
import {Group, GroupRow, Icon, Inline, PickerSheet, Text} from '@shared/components';
import {useImportsText} from '../locales';

interface Props {
  preview: ImportPreview;
  mapping: Mapping;
  onMap(index: number, key: string | null): void;
}

export function ColumnMapping({preview: {headers, targets}, mapping, onMap}: Props) {
  const t = useImportsText();
  const language = useLanguage();
  const [openIndex, setOpenIndex] = useState<number>();
  const options = [
    {value: null, label: t('columns.leftOut')},
    ...targets.map(({key, label}) => ({value: key, label: label[language]})),
  ];
  const columns = headers
    .map(({name, example}, index) => ({
      index,
      example,
      name: name || t('columns.unnamed', {number: index + 1}),
      key: mapping[index] ?? null,
    }))
    .filter(({example}) => example);
  const open = columns.find(({index}) => index === openIndex);
  const emptyCount = headers.length - columns.length;

  return (
    <>
      <Group
        title={t('columns.title')}
        footnote={emptyCount > 0 ? t('columns.empty', {count: emptyCount}) : undefined}>
        {columns.map(({index, name, example, key}) => (
          <GroupRow
            key={index}
            label={name}
            hint={example}
            trailing={
              <Inline gap="xs" style={styles.target}>
                <Text variant="label" color={key ? 'primary' : 'secondary'} align="right">
                  {options.find(({value}) => value === key)?.label}
                </Text>
                <Icon name="chevron-down" size={18} />
              </Inline>
            }
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </Group>
      {open && (
        <PickerSheet
          title={t('columns.readAs', {name: open.name})}
          options={options}
          selected={open.key}
          onPick={key => onMap(open.index, key)}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({target: {maxWidth: '50%'}});
