import {useLiveList} from '@core/live/useLiveList';
import {Group, GroupRow} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useImportsText} from '../locales';

export function RecentImports({kind, onOpen}: {kind: string; onOpen(importId: string): void}) {
  const t = useImportsText();
  const format = useFormat();
  const {rows} = useLiveList('imports', {where: {kind}, orderBy: '-createdAt', pageSize: 10});
  return (
    <Group title={t('recent')}>
      {rows.map(({id, fileName, createdAt, status}) => (
        <GroupRow
          key={id}
          icon="file-text"
          label={fileName}
          hint={format.dayAndTime(createdAt)}
          value={t(`values.imports.${status}`)}
          onPress={() => onOpen(id)}
        />
      ))}
    </Group>
  );
}
