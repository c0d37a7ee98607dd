import {NavigationContainerRefContext, useLinkTo} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useRuntime} from '@core/runtime/Runtime';
import {useMembership} from '@core/session/Membership';
import {useToast} from '@shared/components';

/** Connects the entry's push gateway, if it has one, to this member and to the navigator. */
export function PushBridge() {
  const {push} = useRuntime();
  const {uid, workspaceId} = useMembership().member;
  const container = useContext(NavigationContainerRefContext);
  const linkTo = useLinkTo();
  const toast = useToast();

  useEffect(() => {
    push?.register({uid, workspaceId}).catch(console.warn);
    return () => {
      push?.unregister().catch(console.warn);
    };
  }, [push, uid, workspaceId]);

  useEffect(
    () =>
      push?.onNotification(({text, link, wasOpened}) => {
        const isOnScreen = Object.values(container?.getCurrentRoute()?.params ?? {}).some(id =>
          link.endsWith(`/${id}`),
        );
        if (wasOpened) {
          linkTo(link);
        } else if (!isOnScreen) {
          toast(text, 'news');
        }
      }),
    [push, container, linkTo, toast],
  );

  return null;
}
