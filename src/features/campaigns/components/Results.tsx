import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {dealtWith, totalOf} from '@domain/campaigns/figures';
import type {Campaign} from '@domain/campaigns/records';
import {Card, Group, GroupRow, Notice, ProgressBar, Text} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useCampaignsText} from '../locales';
import {statusTones} from './CampaignRow';

const fromReceipts = ['delivered', 'opened', 'replied'] as const;

export function Results({campaign, segmentName}: {campaign: Campaign; segmentName?: string}) {
  const t = useCampaignsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {
    id: campaignId,
    channel,
    status,
    isListed,
    isHeld,
    estimatedFinishAt,
    finishedAt,
  } = campaign;
  const tallies = useLiveList('campaignTallies', {where: {campaignId}}).rows;
  const figures = tallies.length > 0 ? totalOf(tallies) : campaign;
  const progress = {done: dealtWith(figures), total: figures.total};
  const share = (count: number) =>
    figures.sent > 0
      ? t('results.share', {count, percent: Math.round((100 * count) / figures.sent)})
      : format.number(count);

  return (
    <>
      <Card>
        <Text variant="cardTitle">
          {isListed || status !== 'sending'
            ? t('results.progress', progress)
            : t('results.listing')}
        </Text>
        <ProgressBar {...progress} label={t('results.title')} tone={statusTones[status]} />
        {estimatedFinishAt !== null && (
          <Text color="secondary">
            {t('results.finishes', {time: format.dayAndTime(estimatedFinishAt)})}
          </Text>
        )}
        {finishedAt !== null && (
          <Text color="secondary">{t('results.ended', {time: format.dayAndTime(finishedAt)})}</Text>
        )}
      </Card>
      {status === 'sending' && isHeld && <Notice text={t('results.held')} />}
      <Group title={t('results.title')} footnote={t(`results.about.${channel}`)}>
        <GroupRow label={t('figure.sent')} value={format.number(figures.sent)} />
        {fromReceipts.map(name => (
          <GroupRow
            key={name}
            label={t(`figure.${name}`)}
            value={channel === 'email' ? t('results.notMeasured') : share(figures[name])}
          />
        ))}
        <GroupRow label={t('figure.failed')} value={format.number(figures.failed)} />
        <GroupRow label={t('figure.skipped')} value={format.number(figures.skipped)} />
        <GroupRow
          icon="users"
          label={t('recipients.title')}
          value={segmentName}
          onPress={() => navigation.navigate('CampaignRecipients', {campaignId})}
        />
      </Group>
    </>
  );
}
