import {useState} from 'react';
import {pooledText} from '@core/i18n/pooledText';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {automaticActors, type AuditEntry} from '@domain/audit/records';
import {collectionNames, definitionOf} from '@domain/collections';
import {periodOf, type DateRange} from '@domain/time/dateRanges';
import {ChipBar, DateRangeChip, FilterChip, PagedList, Screen} from '@shared/components';
import {AuditRow} from '../components/AuditRow';
import {useAuditText} from '../locales';

const renderRow = (entry: AuditEntry) => <AuditRow entry={entry} />;

export function AuditLogScreen() {
  const t = useAuditText();
  const {timeZone} = useMembership().workspace;
  const [uid, setUid] = useState<string>();
  const [entity, setEntity] = useState<string>();
  const [range, setRange] = useState<DateRange>();
  const period = range && periodOf(range, timeZone);
  const entries = useLiveList('auditEntries', {
    where: {uid, entity, at: period && {gte: period.start, lt: period.end}},
    orderBy: '-at',
  });

  const people = [
    ...useTeam().members.map(member => ({value: member.uid, label: member.displayName})),
    ...automaticActors.map(value => ({value, label: t(`actor.${value}`)})),
  ];
  const kinds = collectionNames
    .filter(name => definitionOf(name).audit)
    .map(value => ({value, label: pooledText('records', value) ?? value}))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <Screen title={t('title')}>
      <ChipBar>
        <FilterChip<string>
          label={t('person')}
          anyLabel={t('anyone')}
          options={people}
          value={uid}
          onChange={setUid}
        />
        <FilterChip<string>
          label={t('kind')}
          anyLabel={t('anyKind')}
          options={kinds}
          value={entity}
          onChange={setEntity}
        />
        <DateRangeChip value={range} onChange={setRange} onClear={() => setRange(undefined)} />
      </ChipBar>
      <PagedList
        list={entries}
        renderRow={renderRow}
        empty={{icon: 'list', title: t('emptyTitle'), hint: t('emptyHint')}}
      />
    </Screen>
  );
}
