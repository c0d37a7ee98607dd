import {useState} from 'react';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {exclusions, type Recipient} from '@domain/campaigns/records';
import {Badge, Card, Chip, ChipBar, Inline, PagedList, Screen, Text} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {useCampaignsText} from '../locales';

const filters = ['sent', 'replied', 'failed', 'skipped', 'waiting'] as const;
const tones = {
  waiting: 'secondary',
  sending: 'primary',
  sent: 'success',
  failed: 'error',
  skipped: 'secondary',
} as const;
/** The other reasons read as they do under a failed message. */
const ownReasons = [...exclusions, 'cancelled', 'outcome-unknown'] as const;

const renderRow = (recipient: Recipient) => <RecipientRow recipient={recipient} />;

export function RecipientsScreen({
  route: {
    params: {campaignId},
  },
}: ScreenProps<'CampaignRecipients'>) {
  const t = useCampaignsText();
  const common = useCommonText();
  const [filter, setFilter] = useState<(typeof filters)[number]>();
  const recipients = useLiveList('campaignRecipients', {
    where: {campaignId, ...(filter === 'replied' ? {hasReplied: true} : {status: filter})},
    orderBy: 'contactName',
  });
  return (
    <Screen title={t('recipients.title')}>
      <ChipBar>
        {[undefined, ...filters].map(each => (
          <Chip
            key={each ?? ''}
            label={each ? t(`figure.${each}`) : common('all')}
            isSelected={each === filter}
            onPress={() => setFilter(each)}
          />
        ))}
      </ChipBar>
      <PagedList
        list={recipients}
        renderRow={renderRow}
        empty={{icon: 'users', title: t('recipients.none'), hint: t('recipients.noneHint')}}
      />
    </Screen>
  );
}

function RecipientRow({
  recipient: {contactId, contactName, status, reason, isDelivered, isOpened, hasReplied},
}: {
  recipient: Recipient;
}) {
  const t = useCampaignsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const canOpen = useMembership().can('contacts.view');
  const furthest =
    (hasReplied && 'replied') || (isOpened && 'opened') || (isDelivered && 'delivered') || status;
  const ownReason = ownReasons.find(each => each === reason);
  return (
    <Card onPress={canOpen ? () => navigation.navigate('Contact', {contactId}) : undefined}>
      <Inline>
        <Text variant="rowTitle" numberOfLines={1} grow>
          {contactName || common('unnamedCustomer')}
        </Text>
        <Badge tone={tones[status]} label={t(`result.${furthest}`)} />
      </Inline>
      {reason && (
        <Text color="secondary">
          {ownReason ? t(`reason.${ownReason}`) : refusalText({code: reason})}
        </Text>
      )}
    </Card>
  );
}
