import {useMemo} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import type {Period} from '@domain/agenda/availability';
import {mostServices} from '@domain/agenda/records';
import {mostMembers} from '@domain/team/records';
import type {AgendaRecords} from '../services/gridLayout';

/** A grid cannot page, so one page has room for the busiest day or week. */
const pageSize = 2000;

export const useWorkingHours = () => useLiveList('workingHours', {pageSize: mostMembers});
export const useServices = () =>
  useLiveList('services', {orderBy: 'name', pageSize: mostServices + 1});

/** What falls within the period: one agent's, or everyone's. */
export function useAgendaRecords({start, end}: Period, agentUid: string | undefined) {
  const overlapping = {where: {agentUid, end: {gt: start}, start: {lt: end}}, pageSize};
  const {rows: appointments, status, retry} = useLiveList('appointments', overlapping);
  const timeOff = useLiveList('timeOff', overlapping).rows;
  const calendarBlocks = useLiveList('calendarBlocks', overlapping).rows;
  const hours = useWorkingHours().rows;
  const records = useMemo(
    (): AgendaRecords => ({appointments, hours, absences: [...timeOff, ...calendarBlocks]}),
    [appointments, hours, timeOff, calendarBlocks],
  );
  return {records, status, retry};
}
