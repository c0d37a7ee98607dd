/** Runs in a process of its own, because Playwright's loader cannot do the server's lazy imports. */
import {seedOnce} from '@dev/sample';
import {startStack} from '@dev/stack/startStack';

void startStack({prepare: seedOnce}).then(({addresses, portalUrl, stop}) => {
  process.once('disconnect', () => stop().then(() => process.exit()));
  process.send!({addresses, portalUrl});
});
