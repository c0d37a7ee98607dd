import type {ChatLine} from '@domain/channels/webchat';
import {seconds} from '@domain/time/durations';
import type {ChatApi} from './ChatApi';

const pauses = {
  shortest: seconds(2),
  longestWhileOpen: seconds(10),
  longestWhileClosed: seconds(60),
};

/**
 * Asks for new lines with short requests, less often the longer it has been quiet, and not at all
 * from a hidden tab or before the visitor has written. Returns a function that asks at once.
 */
export function watchLines(
  api: ChatApi,
  isOpen: () => boolean,
  onLines: (added: ChatLine[]) => void,
) {
  const known = new Set<string>();
  let since = 0;
  let lastActivity = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function poll() {
    if (document.hidden || !api.visitor) {
      return;
    }
    const {lines, cursor} = await api.read(since).catch(() => ({lines: [], cursor: since}));
    const added = lines.filter(({id}) => !known.has(id));
    since = cursor;
    if (added.length > 0) {
      added.forEach(({id}) => known.add(id));
      lastActivity = Math.max(lastActivity, ...added.map(({at}) => at));
      onLines(added);
    }
    const longest = isOpen() ? pauses.longestWhileOpen : pauses.longestWhileClosed;
    clearTimeout(timer);
    timer = setTimeout(
      poll,
      Math.min(longest, Math.max(pauses.shortest, (Date.now() - lastActivity) / 30)),
    );
  }

  document.addEventListener('visibilitychange', poll);
  void poll();
  return () => {
    lastActivity = Date.now();
    return poll();
  };
}
