import {isSubmittable, type StandardUse, type Template} from './records';

export type Readiness =
  | {state: 'ready' | 'pending' | 'unsubmitted'}
  /** Meta has rejected, paused or disabled template `templateId`. */
  | {state: 'blocked'; templateId: string};

/** The combined state of the standard templates of `uses`. States that need action take priority. */
export function getReadiness(
  uses: readonly StandardUse[],
  templates: readonly Template[],
  connectedChannelIds: readonly string[],
): Readiness {
  const required = templates.filter(({use}) => use && uses.includes(use));
  if (
    required.length < uses.length ||
    required.some(template => isSubmittable(template, connectedChannelIds))
  ) {
    return {state: 'unsubmitted'};
  }
  const blocked = required.find(({status}) => status !== 'approved' && status !== 'pending');
  if (blocked) {
    return {state: 'blocked', templateId: blocked.id};
  }
  return {state: required.some(({status}) => status === 'pending') ? 'pending' : 'ready'};
}
