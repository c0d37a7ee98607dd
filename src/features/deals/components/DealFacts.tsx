import {useAppNavigation} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {moveDeal} from '@domain/deals/commands';
import type {Deal} from '@domain/deals/records';
import {CustomerGroup, GroupRow, PickerRow} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useStages} from '../hooks/useStages';
import {useDealsText} from '../locales';

export function DealFacts({deal}: {deal: Deal}) {
  const t = useDealsText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {nameOf} = useTeam();
  const {rows: stages} = useStages();
  const {record: partner} = useLiveRecord('partners', deal.partnerId);
  const move = useCommandAction(moveDeal);
  const isEditable = deal.status === 'open' && can('deals.edit');
  const openEditor = isEditable
    ? () => navigation.navigate('EditDeal', {dealId: deal.id})
    : undefined;
  return (
    <CustomerGroup
      contactId={deal.contactId}
      contactName={deal.contactName}
      conversationId={deal.conversationId}
      contactValue={deal.leadScore > 0 ? t('score', {score: deal.leadScore}) : undefined}>
      {deal.status === 'open' && (
        <PickerRow
          icon="trello"
          label={t('fields.stageId')}
          options={stages.map(({id, name}) => ({value: id, label: name}))}
          selected={deal.stageId}
          isReadOnly={!isEditable}
          onPick={stageId => move.run({dealId: deal.id, stageId})}
        />
      )}
      <GroupRow
        icon="user-check"
        label={t('fields.ownerUid')}
        value={nameOf(deal.ownerUid) ?? commonText('formerMember')}
        onPress={openEditor}
      />
      {(partner || isEditable) && (
        <GroupRow
          icon="briefcase"
          label={t('fields.partnerId')}
          value={deal.partnerId ? partner?.name : commonText('none')}
          onPress={openEditor}
        />
      )}
    </CustomerGroup>
  );
}
