import {useLiveRecord} from '@core/live/useLiveRecord';
import {checkEmailDomain, removeEmailDomain} from '@domain/campaigns/commands';
import {emailDomainId, type EmailDomain} from '@domain/campaigns/emailDomain';
import {
  ActionMenu,
  Badge,
  Blank,
  Button,
  Group,
  GroupRow,
  Notice,
  Screen,
  ScrollBody,
  WithRecord,
} from '@shared/components';
import {useCommandAction, useDisclosure, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {AddressSheet} from '../components/AddressSheet';
import {DnsRecordGroup} from '../components/DnsRecordGroup';
import {useEmailDomainText} from '../locales';

const tones = {pending: 'warning', verified: 'success', failed: 'error'} as const;

export function EmailDomainScreen() {
  const t = useEmailDomainText();
  const common = useCommonText();
  const sheet = useDisclosure();
  const live = useLiveRecord('emailDomains', emailDomainId);
  const {record, status} = live;
  const checking = useCommandAction(checkEmailDomain, {toast: t('checked')});
  const removal = useCommandAction(removeEmailDomain, {
    confirm: {
      title: t('remove.title'),
      message: t('remove.hint'),
      confirmLabel: common('remove'),
      isDestructive: true,
    },
  });

  return (
    <Screen
      title={t('title')}
      actions={
        record && (
          <ActionMenu
            title={record.domain}
            actions={[
              {icon: 'edit-2', label: t('change'), onPress: sheet.open},
              {
                icon: 'trash-2',
                label: common('remove'),
                isDestructive: true,
                onPress: () => removal.run({}),
              },
            ]}
          />
        )
      }
      footer={
        record && (
          <Button label={t('check')} isBusy={checking.isBusy} onPress={() => checking.run({})} />
        )
      }>
      {status === 'ready' && !record ? (
        <Blank
          icon="at-sign"
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={{label: t('empty.action'), onPress: sheet.open}}
        />
      ) : (
        <WithRecord live={live}>{domain => <DomainDetail domain={domain} />}</WithRecord>
      )}
      {sheet.isOpen && <AddressSheet email={record?.email} onClose={sheet.close} />}
    </Screen>
  );
}

function DomainDetail({
  domain: {domain, email, status, checkedAt, records},
}: {
  domain: EmailDomain;
}) {
  const t = useEmailDomainText();
  const format = useFormat();
  return (
    <ScrollBody>
      <Group>
        <GroupRow
          label={email}
          hint={checkedAt ? t('checkedAt', {time: format.recent(checkedAt)}) : t('state.unchecked')}
          trailing={<Badge tone={tones[status]} label={t(`values.emailDomains.${status}`)} />}
        />
      </Group>
      {status === 'verified' ? (
        <Notice tone="success" text={t('verified')} />
      ) : (
        <Notice
          title={t('guide.title')}
          steps={[t('guide.open', {domain}), t('guide.add'), t('guide.check')]}
        />
      )}
      {records.map(record => (
        <DnsRecordGroup key={record.kind} record={record} />
      ))}
    </ScrollBody>
  );
}
