/** What the chat widget and the server agree on. The widget imports this, so it pulls in no library. */
import type {Choice} from '../inbox/message';
import type {Instant, Language} from '../kernel/fields';

export const chatLimits = {text: 2000, detail: 120, fileMegabytes: 5};

export interface ChatIntro {
  business: string;
  greeting: string;
  language: Language;
}

/** A message as its visitor sees it. */
export interface ChatLine {
  id: string;
  isMine: boolean;
  isFromAssistant: boolean;
  text: string;
  choices: Choice[];
  files: {isPhoto: boolean; name: string; url: string}[];
  at: Instant;
}

export interface ChatUpdate {
  /** Oldest first. Some may have been sent before. */
  lines: ChatLine[];
  /** What to give as `since` next time. */
  cursor: Instant;
}

export interface VisitorMessage {
  /** Made by the widget, so that a repeat is stored once. */
  id: string;
  text: string;
  choiceId?: string;
  name?: string;
  /** A phone or an email, as typed. */
  reachAt?: string;
}

export const chatPageUrl = (publicUrl: string, workspaceId: string, chatId: string) =>
  `${publicUrl}/chat/${workspaceId}/${chatId}`;
export const widgetUrl = (pageUrl: string) => `${pageUrl}/widget.js`;
export const widgetTag = (pageUrl: string) => `<script async src="${widgetUrl(pageUrl)}"></script>`;
