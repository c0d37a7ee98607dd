import type {LiveRecord} from '@core/live/useLiveRecord';
import type {Conversation} from '@domain/inbox/conversation';
import {WithRecord} from '@shared/components';
import {Composer} from './Composer';
import {Thread} from './Thread';

export function ConversationBody({live}: {live: LiveRecord<Conversation>}) {
  return (
    <WithRecord live={live}>
      {conversation => (
        <>
          <Thread conversation={conversation} />
          <Composer conversation={conversation} />
        </>
      )}
    </WithRecord>
  );
}
