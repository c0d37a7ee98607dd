/** A JSON Schema. */
export type Schema = Record<string, unknown>;

export interface ToolCall {
  id: string;
  name: string;
  /** As the model wrote them, which may not be JSON. */
  arguments: string;
}

export type Turn =
  | {role: 'system' | 'user'; content: string}
  | {role: 'assistant'; content: string; toolCalls?: ToolCall[]}
  | {role: 'tool'; content: string; toolCallId: string};

export interface Prompt {
  turns: Turn[];
  tools?: {name: string; description: string; parameters: Schema}[];
  /** The shape that the answer's content is asked to have. */
  answerSchema?: {name: string; schema: Schema};
}

export interface Completion {
  content: string;
  toolCalls: ToolCall[];
}

/** The transport only. Any failure, refusal or cut-off answer is the refusal `ai-unavailable`. */
export interface LanguageModel {
  /** How many calls one workspace may make in a day. */
  dailyCap: number;
  complete(prompt: Prompt): Promise<Completion>;
  /** Missing when the deployment names no model for it. */
  transcribe?(audio: {bytes: Buffer; mimeType: string}): Promise<string>;
}
