import {useMemo} from 'react';
import {useFeatures} from '@core/features/AppFeature';
import {useMembership} from '@core/session/Membership';
import {tabsOf, type Tab} from './routes';

export function useTabs(): Tab[] {
  const features = useFeatures();
  const {can} = useMembership();
  return useMemo(() => tabsOf(features).filter(tab => can(tab.permission)), [features, can]);
}
