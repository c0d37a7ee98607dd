import {useWatch} from 'react-hook-form';
import {loseDeal, reopenDeal, winDeal} from '@domain/deals/commands';
import type {Deal} from '@domain/deals/records';
import {needsOf} from '@domain/inventory/holds';
import {WarehouseField} from '@features/inventory/components/WarehouseField';
import {useWarehouses} from '@features/inventory/hooks/useWarehouses';
import {Button, Chip, ChipGroup, FormSheet, Inline, Text, TextField} from '@shared/components';
import {useCommandAction, useCommandForm, useDisclosure, useFormat} from '@shared/hooks';
import {useDealsText} from '../locales';

interface Props {
  deal: Deal;
  onClose(): void;
}

function WinSheet({deal, warehouseId, onClose}: Props & {warehouseId: string | undefined}) {
  const t = useDealsText();
  const format = useFormat();
  const needs = needsOf(deal.items);
  const form = useCommandForm(winDeal, {defaults: {dealId: deal.id, warehouseId}, onDone: onClose});
  return (
    <FormSheet
      form={form}
      title={t('win.title', {value: format.money(deal.value)})}
      submitLabel={t('win.submit')}
      onClose={onClose}>
      {needs.length > 0 ? (
        <WarehouseField
          form={form}
          name="warehouseId"
          label={t('win.warehouse')}
          hint={t('win.hint')}
          allowsAny
          variantId={needs.length === 1 ? needs[0]?.variantId : undefined}
        />
      ) : (
        <Text color="secondary">{t('win.noGoods')}</Text>
      )}
    </FormSheet>
  );
}

const usualReasons = ['price', 'competitor', 'silence', 'stock'] as const;

function LoseSheet({deal, onClose}: Props) {
  const t = useDealsText();
  const form = useCommandForm(loseDeal, {defaults: {dealId: deal.id, reason: ''}, onDone: onClose});
  const typed = useWatch({control: form.control, name: 'reason'});
  return (
    <FormSheet form={form} title={t('lose.title')} submitLabel={t('lose.submit')} onClose={onClose}>
      <ChipGroup label={t('lose.title')}>
        {usualReasons
          .map(key => t(`lose.${key}`))
          .map(reason => (
            <Chip
              key={reason}
              label={reason}
              isSelected={reason === typed}
              onPress={() => form.setValue('reason', reason, {shouldValidate: true})}
            />
          ))}
      </ChipGroup>
      <TextField form={form} name="reason" label={t('lose.reason')} isLast />
    </FormSheet>
  );
}

export function ClosingButtons({deal}: {deal: Deal}) {
  const t = useDealsText();
  const [mainWarehouse] = useWarehouses().rows;
  const [winning, losing] = [useDisclosure(), useDisclosure()];
  const reopen = useCommandAction(reopenDeal, {
    confirm:
      deal.status === 'won'
        ? {title: t('reopen.title'), message: t('reopen.message'), confirmLabel: t('reopen.action')}
        : undefined,
  });
  return (
    <Inline>
      {deal.status === 'open' ? (
        <>
          <Button grow variant="outline" label={t('values.deals.lost')} onPress={losing.open} />
          <Button grow icon="award" label={t('values.deals.won')} onPress={winning.open} />
        </>
      ) : (
        <Button
          grow
          variant="outline"
          icon="rotate-ccw"
          label={t('reopen.action')}
          isBusy={reopen.isBusy}
          onPress={() => reopen.run({dealId: deal.id})}
        />
      )}
      {winning.isOpen && (
        <WinSheet deal={deal} warehouseId={mainWarehouse?.id} onClose={winning.close} />
      )}
      {losing.isOpen && <LoseSheet deal={deal} onClose={losing.close} />}
    </Inline>
  );
}
