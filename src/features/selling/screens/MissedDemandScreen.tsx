import {useAppNavigation} from '@core/features/screens';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {fromHundredths} from '@domain/money/decimal';
import type {MissedDemand} from '@domain/selling/records';
import {Card, Inline, Notice, PagedList, Photo, Screen, Stack, Text} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useSellingText} from '../locales';

function DemandCard({
  demand: {id, name, photo, requests, hundredths, units, variantNames},
}: {
  demand: MissedDemand;
}) {
  const t = useSellingText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const {can} = useMembership();
  return (
    <Card
      onPress={
        can('catalogue.view') ? () => navigation.navigate('Product', {productId: id}) : undefined
      }>
      <Inline gap="md">
        <Photo fileId={photo} icon="tag" />
        <Stack grow gap="none">
          <Text variant="rowTitle">{name}</Text>
          <Inline wrap spread gap="xs">
            <Text color="secondary">{t('demand.requests', {count: requests})}</Text>
            <Text variant="strong">{format.money(fromHundredths(hundredths))}</Text>
          </Inline>
        </Stack>
      </Inline>
      <Stack gap="xs">
        {Object.entries(units)
          .sort(([, a], [, b]) => b - a)
          .map(([variantId, count]) => (
            <Inline key={variantId}>
              <Text color="secondary" grow>
                {variantNames[variantId]}
              </Text>
              <Text variant="strong">{t('demand.units', {count})}</Text>
            </Inline>
          ))}
      </Stack>
    </Card>
  );
}

const renderRow = (demand: MissedDemand) => <DemandCard demand={demand} />;

export function MissedDemandScreen() {
  const t = useSellingText();
  const demand = useLiveList('missedDemand', {orderBy: '-hundredths'});
  return (
    <Screen title={t('demand.title')}>
      <PagedList
        list={demand}
        renderRow={renderRow}
        header={demand.rows.length > 0 && <Notice text={t('demand.about')} />}
        empty={{icon: 'trending-down', title: t('demand.none'), hint: t('demand.hint')}}
      />
    </Screen>
  );
}
