import {useCallback, useState} from 'react';
import {useAppNavigation} from '@core/features/screens';
import type {NearbyBusiness} from '@domain/prospects/commands';
import {
  ActionSheet,
  Badge,
  Chip,
  ChipBar,
  FilterChip,
  PagedList,
  RecordRow,
  SearchBar,
  Text,
  Tile,
  type BlankProps,
  type SheetAction,
} from '@shared/components';
import {useDisclosure, useFormat} from '@shared/hooks';
import type {Centre} from '../hooks/useCentre';
import {useNearby} from '../hooks/useNearby';
import {useProspectorText} from '../locales';
import {ProspectSheet} from './ProspectSheet';

interface Props {
  centre: Centre;
  /** The ways to choose another centre. */
  placeActions: SheetAction[];
  emptyAction: BlankProps['action'];
}

const radiiKm = [1, 2, 3, 5, 10, 15, 20, 30, 50];

export function NearbyList({centre: {point, city}, placeActions, emptyAction}: Props) {
  const t = useProspectorText();
  const format = useFormat();
  const navigation = useAppNavigation();
  const placeMenu = useDisclosure();
  const [keyword, setKeyword] = useState('');
  const [radiusKm = 10, setRadiusKm] = useState<number>();
  const [opened, setOpened] = useState<NearbyBusiness>();
  const nearby = useNearby(point, radiusKm, keyword);

  const renderRow = useCallback(
    (business: NearbyBusiness) => {
      const {id, kind, name, category, address, distanceKm, isApproximate} = business;
      const isContact = kind === 'contact';
      return (
        <RecordRow
          leading={
            isContact ? <Tile icon="user-check" tone="success" /> : <Tile icon="briefcase" />
          }
          title={name}
          subtitle={[category, address].filter(Boolean).join(' · ')}
          meta={t(isApproximate ? 'roughDistance' : 'distance', {
            km: format.number(distanceKm.toFixed(1)),
          })}
          trailing={isContact && <Badge tone="success" label={t('isContact')} />}
          onPress={() =>
            isContact ? navigation.navigate('Contact', {contactId: id}) : setOpened(business)
          }
        />
      );
    },
    [t, format, navigation],
  );

  return (
    <>
      <SearchBar value={keyword} onChangeText={setKeyword} placeholder={t('keyword')} />
      <ChipBar>
        <Chip
          kind="picker"
          icon="map-pin"
          label={city ?? t('place.mine')}
          onPress={placeMenu.open}
        />
        <FilterChip
          label={t('radius')}
          options={radiiKm.map(km => ({value: km, label: t('within', {km})}))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </ChipBar>
      <PagedList
        list={nearby}
        renderRow={renderRow}
        header={
          city !== undefined && (
            <Text variant="meta" color="secondary">
              {t('approximate', {city})}
            </Text>
          )
        }
        empty={{
          icon: 'map',
          title: t('nothingNear', {km: radiusKm}),
          hint: t('sources'),
          action: emptyAction,
        }}
      />
      {placeMenu.isOpen && (
        <ActionSheet title={t('place.title')} actions={placeActions} onClose={placeMenu.close} />
      )}
      {opened && (
        <ProspectSheet
          prospect={opened}
          onRemoved={nearby.retry}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
