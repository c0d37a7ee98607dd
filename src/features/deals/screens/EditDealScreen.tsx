import {useWatch} from 'react-hook-form';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {saveDeal} from '@domain/deals/commands';
import type {Deal, Stage} from '@domain/deals/records';
import {taxingOf} from '@domain/quotes/records';
import {ContactField} from '@features/contacts/components/ContactField';
import {PartnerField} from '@features/partners/components/PartnerField';
import {LinesEditor} from '@features/quotes/components/LinesEditor';
import {LiveTotals} from '@features/quotes/components/Totals';
import {useTaxSettings} from '@features/quotes/hooks/useTaxSettings';
import {Card, FormScreen, Notice, ScreenOfRecord, SelectField, TextField} from '@shared/components';
import {useCommandForm, type CustomerContext} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useStages} from '../hooks/useStages';
import {useDealsText} from '../locales';

interface Props {
  deal: Deal | null;
  stages: readonly Stage[];
  customer: Partial<CustomerContext>;
}

function DealEditor({deal, stages, customer: {contactId = '', conversationId}}: Props) {
  const t = useDealsText();
  const navigation = useAppNavigation();
  const {member} = useMembership();
  const owners = useTeam().membersWho('deals.edit');
  const {settings} = useTaxSettings();
  const form = useCommandForm(saveDeal, {
    defaults: deal
      ? {
          dealId: deal.id,
          contactId: deal.contactId,
          title: deal.title,
          value: deal.value,
          lines: deal.items,
          ownerUid: deal.ownerUid,
          partnerId: deal.partnerId,
        }
      : {
          contactId,
          conversationId,
          title: '',
          value: '',
          lines: [],
          stageId: stages[0]?.id,
          ownerUid: member.uid,
          partnerId: null,
        },
    onDone: ({dealId}) => (deal ? navigation.goBack() : navigation.replace('Deal', {dealId})),
  });
  const hasItems = useWatch({control: form.control, compute: ({lines = []}) => lines.length > 0});

  return (
    <FormScreen form={form} title={t(deal ? 'edit' : 'new')} subtitle={deal?.contactName}>
      <Card>
        {!deal && (
          <ContactField form={form} name="contactId" label={commonText('fields.contactId')} />
        )}
        <TextField
          form={form}
          name="title"
          label={t('fields.title')}
          placeholder={t('titleExample')}
        />
        {!hasItems && (
          <TextField
            form={form}
            name="value"
            kind="decimal"
            label={t('fields.value')}
            hint={t('valueHint')}
          />
        )}
        {!deal && (
          <SelectField
            form={form}
            name="stageId"
            label={t('fields.stageId')}
            options={stages.map(({id, name}) => ({value: id, label: name}))}
          />
        )}
        <SelectField
          form={form}
          name="ownerUid"
          label={t('fields.ownerUid')}
          options={owners.map(({uid, displayName}) => ({value: uid, label: displayName}))}
        />
        <PartnerField form={form} name="partnerId" label={t('fields.partnerId')} />
      </Card>
      {deal?.quoteId ? (
        <Notice text={t('followsQuote')} />
      ) : (
        <>
          <LinesEditor form={form} />
          {hasItems && (
            <Card>
              <LiveTotals form={form} {...taxingOf(settings)} />
            </Card>
          )}
        </>
      )}
    </FormScreen>
  );
}

export function EditDealScreen({
  route: {params: {dealId, ...customer} = {}},
}: ScreenProps<'EditDeal'>) {
  const t = useDealsText();
  const live = useLiveRecord('deals', dealId);
  const stages = useStages();
  return dealId ? (
    <ScreenOfRecord title={t('edit')} live={live} forEditing>
      {deal => <DealEditor deal={deal} stages={stages.rows} customer={{}} />}
    </ScreenOfRecord>
  ) : (
    <ScreenOfRecord title={t('new')} live={{...stages, record: stages.rows[0] ?? null}}>
      {() => <DealEditor deal={null} stages={stages.rows} customer={customer} />}
    </ScreenOfRecord>
  );
}
