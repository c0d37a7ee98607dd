import type {FailureReason} from '@domain/inbox/message';
import {isLostAccess} from '../meta/GraphApi';

const codesByReason: [FailureReason, number[]][] = [
  ['provider-busy', [2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004]],
  ['window-shut', [131047]],
  ['unreachable', [131026, 131030, 131062, 130472]],
  ['opted-out', [131050]],
  ['template-problem', [132000, 132001, 132005, 132007, 132012, 132015, 132016, 132018]],
  ['account-restricted', [368, 131031, 131042, 131048, 131064]],
  ['channel-unavailable', [0, 3, 10, 131005, 133010]],
];

export function reasonOfCode(code: number): FailureReason {
  if (isLostAccess(code)) {
    return 'channel-unavailable';
  }
  return codesByReason.find(([, codes]) => codes.includes(code))?.[0] ?? 'provider-rejected';
}
