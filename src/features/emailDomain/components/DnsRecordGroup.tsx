import type {DnsRecord} from '@domain/campaigns/emailDomain';
import {Badge, CopyRow, Group, GroupRow} from '@shared/components';
import {useEmailDomainText} from '../locales';

const tones = {
  unchecked: 'secondary',
  found: 'success',
  missing: 'warning',
  different: 'error',
  repeated: 'error',
} as const;

export function DnsRecordGroup({record: {kind, name, value, state}}: {record: DnsRecord}) {
  const t = useEmailDomainText();
  const label = kind.toUpperCase();
  return (
    <Group
      footnote={state === 'different' || state === 'repeated' ? t(`advice.${state}`) : undefined}>
      <GroupRow
        label={label}
        hint={t(`purpose.${kind}`)}
        trailing={<Badge tone={tones[state]} label={t(`state.${state}`)} />}
      />
      <CopyRow label={t('recordName', {kind: label})} value={name} />
      <CopyRow label={t('recordValue', {kind: label})} value={value} />
    </Group>
  );
}
