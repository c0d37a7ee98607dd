import type {Deal} from '@domain/deals/records';
import {PickerSheet} from '@shared/components';
import {useStages} from '../hooks/useStages';
import {useDealsText} from '../locales';

interface Props {
  deal: Deal;
  onPick(stageId: string): unknown;
  onClose(): void;
}

export function StagePicker({deal, ...sheet}: Props) {
  const t = useDealsText();
  const options = useStages().rows.map(({id, name}) => ({value: id, label: name}));
  return (
    <PickerSheet {...sheet} title={t('moveToStage')} options={options} selected={deal.stageId} />
  );
}
