import * as commands from '@domain/agenda/commands';
import {mostServices} from '@domain/agenda/records';
import {unique} from '@domain/kernel/lists';
import {toInstantOrLater} from '@domain/time/zonedTime';
import {requirePermission} from '@server/core/commands/admit';
import {handle} from '@server/core/commands/handle';
import type {Unit} from '@server/core/store/Unit';
import {requireMemberWho} from '@server/core/team/members';

function requireSelfOrManager({actor}: Unit, agentUid: string) {
  if (agentUid !== actor.uid) {
    requirePermission(actor, 'agenda.manage');
  }
}

export const saveService = handle(commands.saveService, async (unit, {serviceId, ...input}) => {
  const {services} = unit.store;
  const details = {...input, agentUids: unique(input.agentUids)};
  const [existing] = await Promise.all([
    serviceId ? services.require(serviceId) : services.requireRoom(mostServices).then(() => null),
    ...details.agentUids.map(uid => requireMemberWho(unit, uid, 'agenda.book', 'agentUids')),
  ]);
  return {serviceId: services.put(existing, details).id};
});

export const deleteService = handle(commands.deleteService, async ({store}, {serviceId}) => {
  store.services.remove(await store.services.require(serviceId));
});

export const setWorkingHours = handle(
  commands.setWorkingHours,
  async (unit, {agentUid, shifts}) => {
    const {workingHours} = unit.store;
    requireSelfOrManager(unit, agentUid);
    const [agent, existing] = await Promise.all([
      requireMemberWho(unit, agentUid, 'agenda.book', 'agentUid'),
      workingHours.get(agentUid),
    ]);
    workingHours.put(existing, {id: agentUid, agentName: agent.displayName, shifts});
  },
);

export const addTimeOff = handle(
  commands.addTimeOff,
  async (unit, {agentUid, start, end, note}) => {
    const {timeZone} = unit.workspace;
    requireSelfOrManager(unit, agentUid);
    await requireMemberWho(unit, agentUid, 'agenda.book', 'agentUid');
    unit.store.timeOff.create({
      agentUid,
      note,
      start: toInstantOrLater(start, timeZone),
      end: toInstantOrLater(end, timeZone),
    });
  },
);

export const removeTimeOff = handle(commands.removeTimeOff, async (unit, {timeOffId}) => {
  const timeOff = await unit.store.timeOff.require(timeOffId);
  requireSelfOrManager(unit, timeOff.agentUid);
  unit.store.timeOff.remove(timeOff);
});
