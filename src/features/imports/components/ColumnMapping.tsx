import {useState} from 'react';
import {useLanguage} from '@core/i18n/defineTexts';
import type {Mapping} from '@domain/csv/columns';
import type {ImportPreview} from '@domain/imports/defineImport';
import {Badge, Group, GroupRow, Icon, Inline, PickerSheet} from '@shared/components';
import {useImportsText} from '../locales';

interface Props {
  preview: ImportPreview;
  mapping: Mapping;
  onMap(position: number, key: string | null): void;
}

export function ColumnMapping({preview: {headers, targets}, mapping, onMap}: Props) {
  const t = useImportsText();
  const language = useLanguage();
  const [openPosition, setOpenPosition] = useState<number>();
  const options = [
    {value: null, label: t('columns.leftOut')},
    ...targets.map(({key, label}) => ({value: key, label: label[language]})),
  ];
  const columns = headers
    .map(({name, example}, position) => ({
      position,
      example,
      name: name || t('columns.unnamed', {number: position + 1}),
      key: mapping[position] ?? null,
    }))
    .filter(({example}) => example);
  const open = columns.find(({position}) => position === openPosition);
  const emptyCount = headers.length - columns.length;

  return (
    <>
      <Group
        title={t('columns.title')}
        footnote={emptyCount > 0 ? t('columns.empty', {count: emptyCount}) : undefined}>
        {columns.map(({position, name, example, key}) => (
          <GroupRow
            key={position}
            label={name}
            hint={example}
            trailing={
              <Inline gap="xs">
                <Badge
                  tone={key ? 'primary' : 'secondary'}
                  label={options.find(({value}) => value === key)?.label ?? ''}
                />
                <Icon name="chevron-down" size={18} />
              </Inline>
            }
            onPress={() => setOpenPosition(position)}
          />
        ))}
      </Group>
      {open && (
        <PickerSheet
          title={t('columns.readAs', {name: open.name})}
          options={options}
          selected={open.key}
          onPick={key => onMap(open.position, key)}
          onClose={() => setOpenPosition(undefined)}
        />
      )}
    </>
  );
}
