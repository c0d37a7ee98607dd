import isEqual from 'fast-deep-equal';
import {Refusal} from '@domain/kernel/Refusal';
import {fold} from '@domain/search/searchKeys';
import * as commands from '@domain/segments/commands';
import {mostSegments} from '@domain/segments/records';
import {meetsRules, readRules, ruleFieldOf} from '@domain/segments/rules';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {react} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';
import {membershipReactions, segmentsInUse, settleSegmentJob} from './membership';

/** Ids are random or hashes, so the first contacts by id are a fair sample. */
const sampleSize = 2000;

const saveSegment = handle(commands.saveSegment, async (unit, {segmentId, name, rules: typed}) => {
  const {store, workspace, now} = unit;
  const [segments, fields] = await Promise.all([
    store.segments.find(),
    store.contactFields.find(),
    setInUse(unit, segmentsInUse, true),
  ]);
  const others = segments.filter(({id}) => id !== segmentId);
  if (others.some(other => fold(other.name) === fold(name))) {
    throw new Refusal('segment-name-taken', {field: 'name'});
  }
  if (others.length >= mostSegments) {
    throw new Refusal('too-many-segments', {values: {limit: mostSegments}});
  }
  const rules = readRules(typed, fields, workspace.country);
  const existing = segmentId ? await store.segments.require(segmentId) : null;
  const changed = {
    name,
    rules,
    isSettled: false,
    changedAt: Math.max(now, (existing?.changedAt ?? 0) + 1),
  };
  const {id} = existing
    ? store.segments.update(existing, isEqual(existing.rules, rules) ? {name} : changed)
    : store.segments.create(changed);
  return {segmentId: id};
});

const deleteSegment = handle(commands.deleteSegment, async ({store: {segments}}, {segmentId}) =>
  segments.remove(await segments.require(segmentId)),
);

const countMatches = handleInSteps(commands.countMatches, ({batch}, {rules: typed}) =>
  batch(async ({store, workspace}) => {
    const rules = readRules(typed, await store.contactFields.find(), workspace.country);
    const [sample, total] = await Promise.all([
      store.contacts.find({limit: sampleSize}),
      store.contacts.count(),
    ]);
    const matches = sample.filter(contact => meetsRules(contact, rules, workspace.timeZone)).length;
    const isEstimate = total > sampleSize;
    return {
      count: isEstimate ? Math.round((matches * total) / sampleSize) : matches,
      total,
      isEstimate,
    };
  }),
);

const countSegment = handleInSteps(commands.countSegment, ({batch}, {segmentId}) =>
  batch(async ({store}) => ({
    count: await store.contacts.count({segmentIds: {contains: segmentId}}),
  })),
);

const keepFieldsInUse = react('contactFields', async ({before, after}, {store}) => {
  if (before && !after) {
    const user = (await store.segments.find()).find(({rules}) =>
      rules.some(({field}) => field === ruleFieldOf(before).key),
    );
    if (user) {
      throw new Refusal('field-in-segment', {values: {name: user.name}});
    }
  }
});

export const segmentsFeature: Feature = {
  name: 'segments',
  commands: [saveSegment, deleteSegment, countMatches, countSegment],
  jobs: [settleSegmentJob],
  reactions: [...membershipReactions, keepFieldsInUse],
};
