import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {moveDeal} from '@domain/deals/commands';
import type {Deal} from '@domain/deals/records';
import {Group, GroupRow} from '@shared/components';
import {useCommandAction, useDisclosure, useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useStages} from '../hooks/useStages';
import {useDealsText} from '../locales';
import {StagePicker} from './StagePicker';

export function DealFacts({deal}: {deal: Deal}) {
  const t = useDealsText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {nameOf} = useTeam();
  const {rows: stages} = useStages();
  const {record: partner} = useLiveRecord('partners', deal.partnerId);
  const picker = useDisclosure();
  const move = useCommandAction(moveDeal);
  const {contactId, conversationId} = deal;
  return (
    <>
      <Group>
        <GroupRow
          icon="user"
          label={deal.contactName || commonText('unnamedCustomer')}
          value={deal.leadScore > 0 ? t('score', {score: deal.leadScore}) : undefined}
          onPress={
            can('contacts.view') ? () => navigation.navigate('Contact', {contactId}) : undefined
          }
        />
        {conversationId && can('inbox.view') ? (
          <GroupRow
            icon="message-circle"
            label={t('openConversation')}
            onPress={() => navigation.navigate('Conversation', {conversationId})}
          />
        ) : null}
        {deal.status === 'open' && (
          <GroupRow
            icon="trello"
            label={t('fields.stageId')}
            value={stages.find(({id}) => id === deal.stageId)?.name}
            onPress={can('deals.edit') ? picker.open : undefined}
          />
        )}
        <GroupRow
          icon="briefcase"
          label={t('fields.ownerUid')}
          value={nameOf(deal.ownerUid) ?? commonText('formerMember')}
        />
        {partner && <GroupRow icon="users" label={t('fields.partnerId')} value={partner.name} />}
      </Group>
      {picker.isOpen && (
        <StagePicker
          deal={deal}
          onPick={stageId => move.run({dealId: deal.id, stageId})}
          onClose={picker.close}
        />
      )}
    </>
  );
}

export function DealHistory({deal: {stageHistory}}: {deal: Deal}) {
  const t = useDealsText();
  const format = useFormat();
  const {nameOf} = useTeam();
  return (
    <Group title={t('history')}>
      {stageHistory
        .map(({stageName, status, uid, at}, index) => (
          <GroupRow
            key={index}
            label={status === 'open' ? stageName : t(`values.deals.${status}`)}
            hint={nameOf(uid)}
            value={format.dayAndTime(at)}
          />
        ))
        .reverse()}
    </Group>
  );
}
