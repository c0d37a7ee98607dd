import {inspect} from 'node:util';
import {takesItsSlot} from '@domain/agenda/appointment';
import {describeChange} from '@domain/audit/describeChange';
import {changeInFigures, totalOf} from '@domain/campaigns/figures';
import {definitionOf} from '@domain/collections';
import {groupBy, sum, unique} from '@domain/kernel/lists';
import type {Evidence} from '../evidence';
import {notExactlyOnce} from './messages';

export function stockAddsUp({
  acknowledged,
  stored: {variants, warehouses, stockLevels, stockMovements},
}: Evidence) {
  const wrongLevels = variants.flatMap(({id: variantId}) =>
    warehouses.flatMap(({id, name}) => {
      const moved = sum(
        stockMovements
          .filter(each => each.variantId === variantId)
          .map(({fromWh, toWh, qty}) => qty * (Number(toWh === id) - Number(fromWh === id))),
      );
      const {qty = 0} =
        stockLevels.find(each => each.variantId === variantId && each.warehouseId === id) ?? {};
      return qty === moved && qty >= 0
        ? []
        : `${name} holds ${qty} of ${variantId}, and its movements make ${moved}`;
    }),
  );
  return [
    ...wrongLevels,
    ...notExactlyOnce(
      acknowledged.movements,
      stockMovements.map(({note}) => note),
    ),
  ];
}

export function noOverlaps({acknowledged, stored: {appointments}}: Evidence) {
  const standing = appointments.filter(takesItsSlot);
  const overlaps = standing.flatMap((one, index) =>
    standing
      .slice(index + 1)
      .filter(
        other => other.agentUid === one.agentUid && other.start < one.end && one.start < other.end,
      )
      .map(other => `appointments ${one.id} and ${other.id} overlap`),
  );
  return [
    ...overlaps,
    ...notExactlyOnce(
      acknowledged.bookings,
      appointments.map(({note}) => note),
    ),
  ];
}

export function totalsAddUp({corrections, stored: {campaigns, campaignRecipients}}: Evidence) {
  const wrongFigures = campaigns.flatMap(campaign => {
    const recount = totalOf(
      campaignRecipients
        .filter(({campaignId}) => campaignId === campaign.id)
        .map(recipient => changeInFigures(null, recipient)),
    );
    return Object.entries(recount)
      .filter(([figure, count]) => campaign[figure] !== count)
      .map(
        ([figure, count]) =>
          `campaign ${campaign.id} has ${campaign[figure]} ${figure}, and a recount ${count}`,
      );
  });
  return [
    ...corrections.map(({id, days}) => `totals/${id} is off by ${JSON.stringify(days)}`),
    ...wrongFigures,
  ];
}

/**
 * Entries with one timestamp have no order, so this needs none: in a whole history, each value that
 * a field took is one that it later gave up, or has now.
 */
function fieldsWithGaps(policy, record, history) {
  const current = record ? describeChange(policy, null, record)!.after! : {};
  const valuesOf = (field: string, states) =>
    states
      .map(state => inspect(state?.[field] ?? null, {sorted: true, depth: null}))
      .filter(value => !['null', "''", '[]', '{}'].includes(value))
      .sort()
      .join();
  const taken = history.map(({after}) => after);
  const givenUp = [...history.map(({before}) => before), current];
  return unique([...taken, current].flatMap(state => Object.keys(state ?? {}))).filter(
    field => valuesOf(field, taken) !== valuesOf(field, givenUp),
  );
}

export function everyChangeAudited({stored}: Evidence) {
  return Object.entries(stored).flatMap(([name, rows]) => {
    const policy = definitionOf(name).audit;
    const records = new Map(rows.map(row => [row.id, row]));
    const histories = groupBy(
      stored.auditEntries.filter(({entity}) => entity === name),
      ({entityId}) => entityId,
    );
    return unique(policy ? [...records.keys(), ...histories.keys()] : []).flatMap(id => {
      const history = histories.get(id) ?? [];
      const count = wanted => history.filter(({action}) => action === wanted).length;
      return count('create') - count('delete') === Number(records.has(id))
        ? fieldsWithGaps(policy, records.get(id), history).map(
            field => `the log does not explain the ${field} of ${name}/${id}`,
          )
        : `${name}/${id} has ${count('create')} create and ${count('delete')} delete entries`;
    });
  });
}
