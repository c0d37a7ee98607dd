import {useCallback, useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {campaignStatuses, type Campaign, type CampaignStatus} from '@domain/campaigns/records';
import {Chip, ChipBar, FloatingButton, PagedList, Screen} from '@shared/components';
import {useCommonText} from '@shared/locales';
import {CampaignRow} from '../components/CampaignRow';
import {useCampaignsText} from '../locales';

export function CampaignsScreen({navigation}: ScreenProps<'Campaigns'>) {
  const t = useCampaignsText();
  const common = useCommonText();
  const [status, setStatus] = useState<CampaignStatus>();
  const campaigns = useLiveList('campaigns', {where: {status}, orderBy: '-createdAt'});
  const add = useMembership().can('campaigns.send') && {
    label: t('new'),
    onPress: () => navigation.navigate('NewCampaign'),
  };
  const renderRow = useCallback(
    (campaign: Campaign) => (
      <CampaignRow
        campaign={campaign}
        onPress={() => navigation.navigate('Campaign', {campaignId: campaign.id})}
      />
    ),
    [navigation],
  );
  return (
    <Screen title={t('title')}>
      <ChipBar>
        {[undefined, ...campaignStatuses].map(each => (
          <Chip
            key={each ?? ''}
            label={each ? t(`values.campaigns.${each}`) : common('all')}
            isSelected={each === status}
            onPress={() => setStatus(each)}
          />
        ))}
      </ChipBar>
      <PagedList
        list={campaigns}
        renderRow={renderRow}
        empty={{
          icon: 'send',
          title: t(status ? 'empty.filtered' : 'empty.title'),
          hint: t('empty.hint'),
          action: add,
        }}
      />
      {add && campaigns.rows.length > 0 && <FloatingButton {...add} />}
    </Screen>
  );
}
