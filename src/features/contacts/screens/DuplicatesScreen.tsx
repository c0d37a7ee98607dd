import {useCallback, useState} from 'react';
import {findDuplicates} from '@domain/contacts/commands';
import type {DuplicatePair} from '@domain/contacts/duplicates';
import {Blank, Screen, ScrollBody, type BlankProps} from '@shared/components';
import {useCommandAction} from '@shared/hooks';
import {DuplicatePairCard} from '../components/DuplicatePairCard';
import {useContactsText} from '../locales';

/** The check reads every contact, so it runs only on request. */
export function DuplicatesScreen() {
  const t = useContactsText();
  const [pairs, setPairs] = useState<DuplicatePair[]>();
  const [resolvedPairs, setResolvedPairs] = useState<DuplicatePair[]>([]);
  const {run, isBusy} = useCommandAction(findDuplicates, {onDone: setPairs});
  const markResolved = useCallback(
    (pair: DuplicatePair) => setResolvedPairs(previous => [...previous, pair]),
    [],
  );
  const openPairs = pairs?.filter(pair => !resolvedPairs.includes(pair)) ?? [];

  function getEmptyState(): BlankProps {
    if (!pairs) {
      return {icon: 'copy', title: t('duplicates.intro'), hint: t('duplicates.hint')};
    }
    return pairs.length === 0
      ? {icon: 'check-circle', title: t('duplicates.none'), hint: t('duplicates.hint')}
      : {
          icon: 'check-circle',
          title: t('duplicates.allReviewed'),
          hint: t('duplicates.allReviewedHint'),
        };
  }

  return (
    <Screen title={t('duplicates.title')}>
      {openPairs.length > 0 ? (
        <ScrollBody>
          {openPairs.map(pair => (
            <DuplicatePairCard key={pair.contactIds.join()} pair={pair} onResolved={markResolved} />
          ))}
        </ScrollBody>
      ) : (
        <Blank
          {...getEmptyState()}
          action={{
            label: t(pairs ? 'duplicates.checkAgain' : 'duplicates.check'),
            isBusy,
            onPress: () => run({}),
          }}
        />
      )}
    </Screen>
  );
}
