import {useCallback, useState} from 'react';
import {useTeam} from '@core/session/useTeam';
import {deleteService, saveService} from '@domain/agenda/commands';
import type {Service} from '@domain/agenda/records';
import {minutes} from '@domain/time/durations';
import {
  Button,
  FloatingButton,
  FormSheet,
  Inline,
  MultiChoiceField,
  NumberField,
  PagedList,
  RecordRow,
  Screen,
  Stack,
  TextField,
  Tile,
} from '@shared/components';
import {useCommandAction, useCommandForm, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useServices} from '../hooks/useAgendaRecords';
import {useAgentOptions} from '../hooks/useAgentOptions';
import {useAgendaText} from '../locales';

export function ServicesScreen() {
  const t = useAgendaText();
  const format = useFormat();
  const {nameOf} = useTeam();
  const services = useServices();
  const [editing, setEditing] = useState<Service | 'new' | null>(null);
  const add = {label: t('services.add'), onPress: () => setEditing('new')};

  const renderRow = useCallback(
    (service: Service) => (
      <RecordRow
        leading={<Tile icon="tag" />}
        title={service.name}
        meta={format.money(service.price)}
        subtitle={[
          format.duration(minutes(service.durationMin)),
          ...service.agentUids.flatMap(uid => nameOf(uid) ?? []),
        ].join(' · ')}
        onPress={() => setEditing(service)}
      />
    ),
    [format, nameOf],
  );

  return (
    <Screen title={t('services.title')}>
      <PagedList
        list={services}
        renderRow={renderRow}
        empty={{
          icon: 'tag',
          title: t('services.emptyTitle'),
          hint: t('services.emptyHint'),
          action: add,
        }}
      />
      {services.rows.length > 0 && <FloatingButton {...add} />}
      {editing && (
        <ServiceSheet
          service={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

function ServiceSheet({service, onClose}: {service?: Service; onClose(): void}) {
  const t = useAgendaText();
  const common = useCommonText();
  const agents = useAgentOptions();
  const {id: serviceId, name = '', durationMin = 30, price = ''} = service ?? {};
  const agentUids = agents
    .map(({value}) => value)
    .filter(uid => service?.agentUids.includes(uid) ?? true);
  const form = useCommandForm(saveService, {
    defaults: {serviceId, name, durationMin, price, agentUids},
    onDone: onClose,
  });
  return (
    <FormSheet
      title={t(service ? 'records.services' : 'services.add')}
      form={form}
      onClose={onClose}
      below={serviceId && <DeleteService serviceId={serviceId} onDone={onClose} />}>
      <TextField form={form} name="name" label={common('fields.name')} />
      <Inline gap="md" align="top">
        <Stack grow>
          <NumberField form={form} name="durationMin" label={t('fields.durationMin')} />
        </Stack>
        <Stack grow>
          <TextField form={form} name="price" label={t('fields.price')} kind="decimal" />
        </Stack>
      </Inline>
      <MultiChoiceField
        form={form}
        name="agentUids"
        label={t('fields.agentUids')}
        options={agents}
      />
    </FormSheet>
  );
}

function DeleteService({serviceId, onDone}: {serviceId: string; onDone(): void}) {
  const t = useAgendaText();
  const common = useCommonText();
  const {run, isBusy} = useCommandAction(deleteService, {
    onDone,
    confirm: {
      title: t('services.deleteTitle'),
      message: t('services.deleteMessage'),
      confirmLabel: common('delete'),
      isDestructive: true,
    },
  });
  return (
    <Button
      variant="caution"
      icon="trash-2"
      label={common('delete')}
      isBusy={isBusy}
      onPress={() => run({serviceId})}
    />
  );
}
