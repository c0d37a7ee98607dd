/** The places in the inbox that other features add to. */
import type {ComponentType} from 'react';
import type {Guarded, Labelled} from '@core/features/AppFeature';
import type {Conversation} from '@domain/inbox/conversation';
import type {Message} from '@domain/inbox/message';

export interface ComposerToolProps {
  conversation: Conversation;
  /** Adds to the agent's draft. */
  insertText(text: string): void;
  onClose(): void;
}

export interface ComposerTool extends Labelled {
  /** Mounted when the tool is picked. */
  Sheet: ComponentType<ComposerToolProps>;
  isOffered?(conversation: Conversation): boolean;
  /** Offered in place of the composer while the reply window is shut. */
  worksWhenShut?: boolean;
  /** It sends the customer nothing, so it is offered whatever keeps a reply from going out. */
  isForTeam?: boolean;
  /** It only adds to the draft, so it is also offered for a private answer to a comment. */
  onlyInsertsText?: boolean;
}

declare module '@core/features/AppFeature' {
  interface Slots {
    composerTools: ComposerTool;
    /** Above the list of conversations. */
    inboxBanners: Guarded & {Banner: ComponentType};
    /** An icon button in the inbox's header. */
    inboxControls: Guarded & {Control: ComponentType};
    /** An icon button in a conversation's header. */
    conversationControls: Guarded & {Control: ComponentType<{conversation: Conversation}>};
    /** Under a message's bubble. It renders nothing for messages that are not its concern. */
    messageFooters: Guarded & {Footer: ComponentType<{message: Message}>};
  }
}
