/** A chat request as the stand-in gets it. */
export interface ChatRequest {
  messages: {
    role: string;
    content: string | null;
    tool_calls?: {id: string; function: {name: string}}[];
    tool_call_id?: string;
  }[];
  tools?: {function: {name: string}}[];
  response_format?: {json_schema: {name: string}};
}

/** Rules that answer one kind of prompt, with JSON of the asked shape or with a call of a tool. */
export type Skill = (request: ChatRequest) => {answer: unknown} | {tool: string; input: object};

/** By the name of the answer schema that a prompt asks for. */
export type Skills = Record<string, Skill>;
