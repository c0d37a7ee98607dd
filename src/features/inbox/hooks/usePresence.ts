import {useCallback, useEffect, useReducer, useRef} from 'react';
import {useLiveList} from '@core/live/useLiveList';
import {useMembership} from '@core/session/Membership';
import {useTeam} from '@core/session/useTeam';
import {useIsOnline} from '@core/state/slices';
import {seconds} from '@domain/time/durations';
import {useOwnDocument} from './useOwnDocument';

/** A signal lapses by itself, so a phone that dies mid-sentence leaves nobody waiting. */
const signalLifetime = seconds(20);

/** Tells colleagues that this member is typing, with one write for many keystrokes. */
export function useTypingSignal(conversationId: string) {
  const presence = useOwnDocument('presence');
  const isOnline = useIsOnline();
  const until = useRef(0);

  const stop = useCallback(() => {
    if (until.current > Date.now()) {
      presence.remove();
    }
    until.current = 0;
  }, [presence]);
  useEffect(() => stop, [stop]);

  function set(isTyping: boolean) {
    if (!isTyping) {
      stop();
    } else if (isOnline && until.current - Date.now() < signalLifetime / 2) {
      until.current = Date.now() + signalLifetime;
      presence.write({conversationId, until: until.current});
    }
  }
  return {set};
}

/** The names of the others who are typing in the conversation. */
export function useColleaguesReplying(conversationId: string): string[] {
  const {member} = useMembership();
  const {nameOf} = useTeam();
  const [lapses, noteLapse] = useReducer((count: number) => count + 1, 0);
  const typing = useLiveList('presence', {where: {conversationId}, pageSize: 10}).rows.filter(
    ({uid, until}) => uid !== member.uid && until > Date.now(),
  );
  const nextLapse = Math.min(...typing.map(({until}) => until));
  useEffect(() => {
    const timer = Number.isFinite(nextLapse)
      ? setTimeout(noteLapse, Math.min(signalLifetime, nextLapse - Date.now()))
      : undefined;
    return () => clearTimeout(timer);
  }, [nextLapse, lapses]);
  return typing.flatMap(({uid}) => nameOf(uid) ?? []);
}
