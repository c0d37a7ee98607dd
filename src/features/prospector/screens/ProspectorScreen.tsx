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
  const [deletionCount, setDeletionCount] = useState(0);
  const deleteAll = useCommandAction(deleteAllProspects, {
    confirm: {
      title: t('clear.question'),
      message: t('clear.hint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    toast: t('clear.done'),
    onDone: () => setDeletionCount(deletionCount + 1),
  });

  const locateAction = {
    icon: 'navigation',
    label: t('place.locate'),
    onPress: locating.run,
  } as const;
  const enterAddressAction = {
    icon: 'edit-3',
    label: t('place.type'),
    onPress: () => setAsking('by-choice'),
  } as const;
  const importAction =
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
            importAction,
            canImport && {
              icon: 'trash-2',
              label: t('clear.action'),
              isDestructive: true,
              onPress: () => deleteAll.run({}),
            },
          ]}
        />
      }
      footer={
        !centre && (
          <>
            <Button {...locateAction} isBusy={locating.isBusy} />
            <Button {...enterAddressAction} variant="outline" />
          </>
        )
      }>
      {centre ? (
        <NearbyList
          key={deletionCount}
          centre={centre}
          placeActions={[locateAction, enterAddressAction]}
          emptyAction={importAction}
        />
      ) : (
        <Blank
          icon="map-pin"
          title={t('intro')}
          hint={t('sources')}
          action={importAction && {...importAction, variant: 'plain'}}
        />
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
