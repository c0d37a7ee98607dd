import {useCallback, useState} from 'react';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {dealStatuses, type Deal, type DealStatus} from '@domain/deals/records';
import {
  Chip,
  ChipBar,
  FloatingButton,
  IconButton,
  NotReady,
  PagedList,
  RecordRow,
  Screen,
  Text,
  Tile,
} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {Board} from '../components/Board';
import {dealTones} from '../components/DealEntry';
import {useStages} from '../hooks/useStages';
import {useDealsText} from '../locales';

function ClosedDeals({status}: {status: 'won' | 'lost'}) {
  const t = useDealsText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const deals = useLiveList('deals', {where: {status}, orderBy: '-movedAt'});
  const icon = status === 'won' ? 'award' : 'x-circle';
  const renderRow = useCallback(
    (deal: Deal) => (
      <RecordRow
        leading={<Tile icon={icon} tone={dealTones[deal.status]} />}
        title={deal.contactName || commonText('unnamedCustomer')}
        subtitle={deal.lostReason || deal.title}
        meta={format.recent(deal.movedAt)}
        trailing={<Text variant="strong">{format.money(deal.value)}</Text>}
        onPress={() => navigation.navigate('Deal', {dealId: deal.id})}
      />
    ),
    [format, navigation, icon],
  );
  return (
    <PagedList
      list={deals}
      renderRow={renderRow}
      empty={{icon, title: t(`none.${status}`), hint: t('none.hint')}}
    />
  );
}

function OpenDeals() {
  const t = useDealsText();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  const {rows, status, retry} = useStages();
  return status === 'ready' ? (
    <>
      <Board stages={rows} />
      {can('deals.edit') && (
        <FloatingButton label={t('new')} onPress={() => navigation.navigate('EditDeal')} />
      )}
    </>
  ) : (
    <NotReady status={status} retry={retry} />
  );
}

export function PipelineScreen({navigation}: ScreenProps<'Pipeline'>) {
  const t = useDealsText();
  const {can} = useMembership();
  const [shown, setShown] = useState<DealStatus>('open');
  return (
    <Screen
      title={t('title')}
      isFullWidth
      actions={
        can('deals.stages') && (
          <IconButton
            icon="sliders"
            label={t('stages.title')}
            onPress={() => navigation.navigate('Stages')}
          />
        )
      }>
      <ChipBar>
        {dealStatuses.map(status => (
          <Chip
            key={status}
            label={t(`filter.${status}`)}
            isSelected={status === shown}
            onPress={() => setShown(status)}
          />
        ))}
      </ChipBar>
      {shown === 'open' ? <OpenDeals /> : <ClosedDeals status={shown} />}
    </Screen>
  );
}
