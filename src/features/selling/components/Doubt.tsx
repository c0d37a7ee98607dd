import {useState} from 'react';
import {View} from 'react-native';
import {isPresent} from '@domain/kernel/lists';
import type {DraftedLine, Offering} from '@domain/selling/commands';
import {stockLabel} from '@features/inventory/components/StockBadge';
import {Notice, OptionRow, Stack} from '@shared/components';
import {useFormat} from '@shared/hooks';
import {useSellingText} from '../locales';

/** What the agent should check in a drafted line, with the other variants that it could mean. */
export function Doubt({
  line: {said, match, doubt, alternatives},
  onChoose,
}: {
  line: DraftedLine;
  onChoose(offering: Offering): void;
}) {
  const t = useSellingText();
  const format = useFormat();
  const [chosenId, setChosenId] = useState(match?.id);

  function choose(offering: Offering) {
    setChosenId(offering.id);
    onChoose(offering);
  }

  return (
    doubt && (
      <Stack gap="none">
        <Notice
          tone="warning"
          title={t(match ? `draft.doubt.${doubt}` : 'draft.doubt.unknown')}
          text={t(match ? 'draft.said' : 'draft.unknownHint', {said})}
        />
        {alternatives.length > 1 && (
          <View role="radiogroup" aria-label={t('draft.doubt.product')}>
            {alternatives.map(offering => (
              <OptionRow
                key={offering.id}
                label={offering.name}
                hint={[
                  format.money(offering.price),
                  offering.available !== null && stockLabel({onHand: offering.available, held: 0}),
                ]
                  .filter(isPresent)
                  .join(' · ')}
                isSelected={offering.id === chosenId}
                onPress={() => choose(offering)}
              />
            ))}
          </View>
        )}
      </Stack>
    )
  );
}
