import {readdirSync, readFileSync} from 'node:fs';

const directory = 'test/cases/webhooks';

export const recordedWebhooks = readdirSync(directory)
  .filter(name => name.endsWith('.json'))
  .map(name => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')));
