import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {deleteAllProspects} from '@domain/prospects/commands';
import {ActionMenu, Blank, Button, Screen} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {NearbyList} from '../components/NearbyList';
import {PlaceSheet} from '../components/PlaceSheet';
import {useCentre} from '../hooks/useCentre';
import {useProspectorText} from '../locales';

export function ProspectorScreen({navigation}: ScreenProps<'Prospector'>) {
  const t = useProspectorText();
  const common = useCommonText();
  const canImport = useMembership().can('contacts.import');
  const {centre, setCentre, asking, setAsking, locating} = useCentre();
  const [clearings, setClearings] = useState(0);
  const clearing = useCommandAction(deleteAllProspects, {
    confirm: {
      title: t('clear.question'),
      message: t('clear.hint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    toast: t('clear.done'),
    onDone: () => setClearings(clearings + 1),
  });

  const locate = {icon: 'navigation', label: t('place.locate'), onPress: locating.run} as const;
  const typePlace = {
    icon: 'edit-3',
    label: t('place.type'),
    onPress: () => setAsking('by-choice'),
  } as const;
  const importList =
    canImport &&
    ({
      icon: 'upload',
      label: t('import.title'),
      onPress: () => navigation.navigate('ImportProspects'),
    } as const);

  return (
    <Screen
      title={t('title')}
      actions={
        <ActionMenu
          title={t('title')}
          actions={[
            importList,
            canImport && {
              icon: 'trash-2',
              label: t('clear.action'),
              isDestructive: true,
              onPress: () => clearing.run({}),
            },
          ]}
        />
      }
      footer={
        !centre && (
          <>
            <Button {...locate} isBusy={locating.isBusy} />
            <Button {...typePlace} variant="outline" />
          </>
        )
      }>
      {centre ? (
        <NearbyList
          key={clearings}
          centre={centre}
          placeActions={[locate, typePlace]}
          emptyAction={importList}
        />
      ) : (
        <Blank icon="map-pin" title={t('intro')} hint={t('sources')} />
      )}
      {asking && (
        <PlaceSheet
          lacksLocation={asking === 'for-want-of-location'}
          onFound={setCentre}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
