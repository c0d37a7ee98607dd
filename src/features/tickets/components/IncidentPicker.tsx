import {View} from 'react-native';
import {useLiveList} from '@core/live/useLiveList';
import {createIncident} from '@domain/tickets/commands';
import type {Ticket} from '@domain/tickets/records';
import {FormSheet, OptionRow, ShowMoreButton, TextField} from '@shared/components';
import {useCommandForm} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useTicketsText} from '../locales';

interface Props {
  ticket: Ticket;
  onPick(incidentId: string | null): unknown;
  onClose(): void;
}

/** Puts a ticket in an open incident, or in a new one. */
export function IncidentPicker({ticket: {id: ticketId, incidentId}, onPick, onClose}: Props) {
  const t = useTicketsText();
  const common = useCommonText();
  const {rows, hasMore, loadMore} = useLiveList('incidents', {
    where: {status: 'open'},
    orderBy: '-createdAt',
  });
  const form = useCommandForm(createIncident, {defaults: {name: '', ticketId}, onDone: onClose});
  const options = [
    ...rows.map(({id, name, ticketCount: count}) => ({
      id,
      label: name,
      hint: t('incidents.tickets', {count}),
    })),
    ...(incidentId ? [{id: null, label: common('none')}] : []),
  ];

  function pick(id: string | null) {
    onClose();
    onPick(id);
  }

  return (
    <FormSheet
      title={t('records.incidents')}
      form={form}
      submitLabel={t('incidents.create')}
      onClose={onClose}>
      {options.length > 0 && (
        <View role="radiogroup" aria-label={t('incidents.title')}>
          {options.map(({id, ...option}) => (
            <OptionRow
              key={id}
              {...option}
              isSelected={id === incidentId}
              onPress={() => pick(id)}
            />
          ))}
        </View>
      )}
      {hasMore && <ShowMoreButton onPress={loadMore} />}
      <TextField
        form={form}
        name="name"
        label={t('incidents.new')}
        hint={t('incidents.nameHint')}
        isLast
      />
    </FormSheet>
  );
}
