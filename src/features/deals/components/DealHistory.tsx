import {useTeam} from '@core/session/useTeam';
import type {Deal} from '@domain/deals/records';
import {Group, GroupRow} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useDealsText} from '../locales';

export function DealHistory({deal: {stageHistory}}: {deal: Deal}) {
  const t = useDealsText();
  const format = useFormat();
  const {nameOf} = useTeam();
  return (
    <Group title={t('history')}>
      {stageHistory
        .map(({stageName, status, uid, at}, index) => (
          <GroupRow
            key={index}
            label={status === 'open' ? stageName : t(`values.deals.${status}`)}
            hint={nameOf(uid)}
            value={format.dayAndTime(at)}
          />
        ))
        .reverse()}
    </Group>
  );
}
