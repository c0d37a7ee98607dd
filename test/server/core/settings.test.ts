import {readSettings} from '@server/settings';

test('readSettings names every missing required setting', () => {
  expect(() => readSettings({})).toThrow('PUBLIC_URL, DEPLOYMENT_KEY');
});
