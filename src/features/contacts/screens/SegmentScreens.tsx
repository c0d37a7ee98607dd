import {useFieldArray} from 'react-hook-form';
import {useAppNavigation, type ScreenProps} from '@core/features/screens';
import {useLiveRecord} from '@core/live/useLiveRecord';
import {deleteSegment, saveSegment} from '@domain/segments/commands';
import {mostRules, type Segment} from '@domain/segments/records';
import type {Rule, TypedRule} from '@domain/segments/rules';
import {Button, Card, FormScreen, IconButton, ScreenOfRecord, TextField} from '@shared/components';
import {useCommandAction, useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {LiveCount} from '../components/LiveCount';
import {RuleCard} from '../components/RuleCard';
import {useContactsText} from '../locales';

export const NewSegmentScreen = () => <SegmentForm />;

export function EditSegmentScreen({route}: ScreenProps<'EditSegment'>) {
  const t = useContactsText();
  const live = useLiveRecord('segments', route.params.segmentId);
  return (
    <ScreenOfRecord forEditing title={t('segment.edit')} live={live}>
      {segment => <SegmentForm segment={segment} />}
    </ScreenOfRecord>
  );
}

const blankRule: TypedRule = {field: 'tags', op: 'eq', value: ''};

const toFormRule = ({value, ...rule}: Rule): TypedRule => ({
  ...rule,
  value: Array.isArray(value) ? value.map(String) : String(value),
});

function SegmentForm({segment}: {segment?: Segment}) {
  const t = useContactsText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const name = segment?.name ?? '';

  /** Opened from a tab, it shows the saved segment's contacts; from another form, it returns there. */
  function closeForm(params: {segmentId: string}) {
    if (navigation.getState().routes.at(-2)?.name === 'Tabs') {
      navigation.popTo('Tabs', {screen: 'Contacts', params});
    } else {
      navigation.goBack();
    }
  }

  const form = useCommandForm(saveSegment, {
    defaults: {segmentId: segment?.id, name, rules: segment?.rules.map(toFormRule) ?? [blankRule]},
    onDone: closeForm,
  });
  const rules = useFieldArray({control: form.control, name: 'rules'});
  const deletion = useCommandAction(deleteSegment, {
    confirm: {
      title: t('delete.title', {name}),
      message: t('segment.deleteHint'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
    onDone: () => navigation.goBack(),
  });

  return (
    <FormScreen
      title={t(segment ? 'segment.edit' : 'segment.new')}
      form={form}
      actions={
        segment && (
          <IconButton
            icon="trash-2"
            label={common('delete')}
            onPress={() => deletion.run({segmentId: segment.id})}
          />
        )
      }
      footer={<LiveCount rules={form.watch('rules')} />}>
      <Card>
        <TextField form={form} name="name" label={t('segment.name')} hint={t('segment.hint')} />
      </Card>
      {rules.fields.map(({id}, index) => (
        <RuleCard
          key={id}
          form={form}
          index={index}
          onRemove={rules.fields.length > 1 ? () => rules.remove(index) : undefined}
        />
      ))}
      {rules.fields.length < mostRules && (
        <Button
          variant="outline"
          icon="plus"
          label={t('rule.add')}
          onPress={() => rules.append(blankRule, {shouldFocus: false})}
        />
      )}
    </FormScreen>
  );
}
