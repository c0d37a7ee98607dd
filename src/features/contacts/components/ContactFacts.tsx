import {useMembership} from '@core/session/Membership';
import {setMarketingConsent} from '@domain/contacts/commands';
import type {Contact, MarketingChannel} from '@domain/contacts/records';
import {isPresent, unique} from '@domain/kernel/lists';
import {Card, Group, GroupRow, Inline, ProgressBar, SwitchRow, Text} from '@shared/components';
import {useCommandAction, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useContactsText} from '../locales';
import {DetailsGroup} from './DetailsGroup';

export function ContactFacts({contact}: {contact: Contact}) {
  const t = useContactsText();
  const format = useFormat();
  const {source, createdAt} = contact;

  return (
    <>
      <DetailsGroup
        details={contact}
        footnote={t('origin', {
          source: t(`values.contacts.${source}`),
          date: format.date(createdAt),
        })}
      />
      <LeadScore contact={contact} />
      <Consent contact={contact} />
    </>
  );
}

function LeadScore({contact: {leadScore, leadReasons = []}}: {contact: Contact}) {
  const t = useContactsText();
  const label = t('label.leadScore');
  if (leadScore === 0 && leadReasons.length === 0) {
    return (
      <Group>
        <GroupRow label={label} value={t('notScored')} />
      </Group>
    );
  }
  return (
    <Card>
      <Inline spread>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="cardTitle">{leadScore}</Text>
      </Inline>
      <ProgressBar label={label} done={leadScore} total={100} />
      {leadReasons.length > 0 && <Text color="secondary">{leadReasons.join(' · ')}</Text>}
    </Card>
  );
}

function Consent({contact: {id: contactId, phones, emails, handles, optOuts}}: {contact: Contact}) {
  const t = useContactsText();
  const common = useCommonText();
  const {can} = useMembership();
  const stop = useCommandAction(setMarketingConsent);
  const resume = useCommandAction(setMarketingConsent, {
    confirm: {
      title: t('consent.resume'),
      message: t('consent.resumeHint'),
      confirmLabel: t('consent.confirm'),
    },
  });
  const reachable: (MarketingChannel | false)[] = [
    Boolean(phones[0] ?? handles.whatsapp) && 'whatsapp',
    emails.length > 0 && 'email',
  ];
  return (
    <Group title={t('consent.title')} footnote={t('consent.hint')}>
      {unique([...reachable.filter(isPresent), ...optOuts]).map(channel => (
        <SwitchRow
          key={channel}
          label={channel === 'email' ? t('label.emails') : common(`channel.${channel}`)}
          hint={optOuts.includes(channel) ? t('consent.optedOut') : undefined}
          isOn={!optOuts.includes(channel)}
          disabled={!can('contacts.edit')}
          onChange={isAllowed => (isAllowed ? resume : stop).run({contactId, channel, isAllowed})}
        />
      ))}
    </Group>
  );
}
