import {requireShippable} from '../../scripts/requireShippable';

const ours = `${process.cwd()}/domain/collections.ts`;

test.each([
  [[ours, 'dev/standIns/mail.ts'], '', 'code from dev/'],
  [[ours, 'node_modules/@firebase/analytics/dist/index.js'], '', 'analytics'],
  [[ours], 'owner@hilanda.test', 'a test login'],
  [[], '', 'could not be listed'],
])('a release of %j is stopped', (sources, code, reason) => {
  expect(() => requireShippable('It', sources, code)).toThrow(reason);
});
