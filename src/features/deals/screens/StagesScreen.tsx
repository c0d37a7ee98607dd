import {useState} from 'react';
import {deleteStage, reorderStages, saveStage} from '@domain/deals/commands';
import type {Stage} from '@domain/deals/records';
import {
  Button,
  FormSheet,
  Group,
  GroupRow,
  IconButton,
  Inline,
  NotReady,
  Screen,
  ScrollBody,
  SwitchField,
  TextField,
} from '@shared/components';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {commonText} from '@shared/locales';
import {useStages, useStageTotals} from '../hooks/useStages';
import {useDealsText} from '../locales';

function StageSheet({stage, onClose}: {stage: Partial<Stage>; onClose(): void}) {
  const t = useDealsText();
  const {id, name = '', isQuoteStage = false} = stage;
  const form = useCommandForm(saveStage, {
    defaults: {stageId: id, name, isQuoteStage},
    onDone: onClose,
  });
  const remove = useCommandAction(deleteStage, {
    confirm: {
      title: t('stages.deleteTitle', {name}),
      message: t('stages.deleteMessage'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    },
    onDone: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={name || t('stages.add')}
      onClose={onClose}
      below={
        id ? (
          <Button
            variant="caution"
            label={t('stages.delete')}
            isBusy={remove.isBusy}
            onPress={() => remove.run({stageId: id})}
          />
        ) : null
      }>
      <TextField form={form} name="name" label={commonText('fields.name')} isLast />
      <SwitchField
        form={form}
        name="isQuoteStage"
        label={t('fields.isQuoteStage')}
        hint={t('stages.quoteStageHint')}
      />
    </FormSheet>
  );
}

interface RowProps {
  stage: Stage;
  /** Left out at either end. */
  onEarlier?(): void;
  onLater?(): void;
  onEdit(): void;
}

function StageRow({stage: {id, name, isQuoteStage}, onEarlier, onLater, onEdit}: RowProps) {
  const t = useDealsText();
  const {count} = useStageTotals(id);
  return (
    <GroupRow
      label={name}
      hint={[t('count', {count}), isQuoteStage && t('fields.isQuoteStage')]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Inline gap="none">
          <IconButton
            icon="arrow-up"
            label={t('stages.earlier', {name})}
            disabled={!onEarlier}
            onPress={() => onEarlier?.()}
          />
          <IconButton
            icon="arrow-down"
            label={t('stages.later', {name})}
            disabled={!onLater}
            onPress={() => onLater?.()}
          />
          <IconButton
            icon="edit-2"
            color="primary"
            label={t('stages.edit', {name})}
            onPress={onEdit}
          />
        </Inline>
      }
    />
  );
}

export function StagesScreen() {
  const t = useDealsText();
  const {rows, status, retry} = useStages();
  const [edited, setEdited] = useState<Partial<Stage> | null>(null);
  const reorder = useCommandAction(reorderStages);

  function moving({id}: Stage, place: number) {
    const others = rows.map(stage => stage.id).filter(other => other !== id);
    return (
      rows[place] &&
      (() => reorder.run({stageIds: [...others.slice(0, place), id, ...others.slice(place)]}))
    );
  }

  return (
    <Screen
      title={t('stages.title')}
      footer={<Button icon="plus" label={t('stages.add')} onPress={() => setEdited({})} />}>
      {status === 'ready' ? (
        <ScrollBody>
          <Group footnote={t('stages.hint')}>
            {rows.map((stage, place) => (
              <StageRow
                key={stage.id}
                stage={stage}
                onEarlier={moving(stage, place - 1)}
                onLater={moving(stage, place + 1)}
                onEdit={() => setEdited(stage)}
              />
            ))}
          </Group>
        </ScrollBody>
      ) : (
        <NotReady status={status} retry={retry} />
      )}
      {edited && <StageSheet stage={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
}
