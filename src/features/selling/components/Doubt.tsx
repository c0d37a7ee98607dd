import {useState} from 'react';
import {View} from 'react-native';
import {isPresent} from '@domain/kernel/lists';
import type {DraftedLine, Offering} from '@domain/selling/commands';
import {VariantPicker} from '@features/catalogue/components/VariantPicker';
import {stockLabel} from '@features/inventory/components/StockBadge';
import {Button, Notice, OptionRow, Stack} from '@shared/components';
import {useDisclosure, useFormat} from '@shared/hooks';
import {useSellingText} from '../locales';

type ChosenVariant = Pick<Offering, 'id' | 'name' | 'price'>;

/** What the agent should check in a drafted line, with the other variants that it could mean. */
export function Doubt({
  line: {said, match, doubt, alternatives},
  onChoose,
}: {
  line: DraftedLine;
  onChoose(variant: ChosenVariant): void;
}) {
  const t = useSellingText();
  const format = useFormat();
  const [chosenId, setChosenId] = useState(match?.id);
  const picker = useDisclosure();

  function chooseVariant(variant: ChosenVariant) {
    setChosenId(variant.id);
    onChoose(variant);
  }

  return (
    doubt && (
      <Stack gap="none">
        <Notice
          tone="warning"
          title={t(chosenId ? `draft.doubt.${doubt}` : 'draft.doubt.unknown')}
          text={t(chosenId ? 'draft.said' : 'draft.unknownHint', {said})}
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
                onPress={() => chooseVariant(offering)}
              />
            ))}
          </View>
        )}
        {doubt === 'product' && (
          <Button
            variant="plain"
            icon="search"
            label={t('draft.searchCatalogue')}
            onPress={picker.open}
          />
        )}
        {picker.isOpen && <VariantPicker onPick={chooseVariant} onClose={picker.close} />}
      </Stack>
    )
  );
}
