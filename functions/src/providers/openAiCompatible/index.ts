import type OpenAI from 'openai';
import {Refusal} from '@domain/kernel/Refusal';
import {seconds} from '@domain/time/durations';
import type {Completion, LanguageModel, Turn} from '@server/core/ai/LanguageModel';
import type {Logger} from '@server/core/services';
import type {Settings} from '@server/settings';

/** The endpoint tells formats apart by the file's extension. */
const extensions: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
  'audio/flac': 'flac',
  'video/mp4': 'mp4',
};

function messageOf(turn: Turn): OpenAI.ChatCompletionMessageParam {
  if (turn.role === 'tool') {
    return {role: 'tool', content: turn.content, tool_call_id: turn.toolCallId};
  }
  if (turn.role === 'assistant' && turn.toolCalls?.length) {
    return {
      role: 'assistant',
      content: turn.content || null,
      tool_calls: turn.toolCalls.map(({id, ...call}) => ({id, type: 'function', function: call})),
    };
  }
  return {role: turn.role, content: turn.content};
}

function completionOf({choices: [choice]}: OpenAI.ChatCompletion): Completion {
  if (
    !choice ||
    choice.message.refusal ||
    choice.finish_reason === 'length' ||
    choice.finish_reason === 'content_filter'
  ) {
    throw new Error('The answer was refused or cut off');
  }
  const {content, tool_calls: calls} = choice.message;
  return {
    content: content ?? '',
    toolCalls: (calls ?? []).flatMap(call =>
      call.type === 'function' ? [{id: call.id, ...call.function}] : [],
    ),
  };
}

/** Null when the deployment names no model. */
export function createOpenAiCompatible(settings: Settings, log: Logger): LanguageModel | null {
  const {
    AI_URL: baseURL,
    AI_API_KEY: apiKey = 'none',
    AI_CHAT_MODEL: model,
    AI_TRANSCRIPTION_MODEL: transcriber,
  } = settings;
  if (!baseURL || !model) {
    return null;
  }
  let client: Promise<OpenAI> | undefined;

  async function call<Result>(request: (api: OpenAI) => Promise<Result>): Promise<Result> {
    client ??= import('openai').then(
      sdk =>
        new sdk.OpenAI({
          baseURL,
          apiKey,
          timeout: seconds(settings.AI_TIMEOUT_SECONDS),
          maxRetries: 1,
        }),
    );
    try {
      return await request(await client);
    } catch (error) {
      // Not the message, which may quote the prompt.
      log.warn('model call failed', {
        status: Object(error).status,
        kind: Object(error).constructor.name,
      });
      throw new Refusal('ai-unavailable');
    }
  }

  return {
    dailyCap: settings.AI_DAILY_CAP,

    complete: ({turns, tools, answerSchema}) =>
      call(api =>
        api.chat.completions
          .create({
            // No `temperature`: reasoning models answer 400 to any value but their default.
            model,
            messages: turns.map(messageOf),
            tools: tools?.length
              ? tools.map(tool => ({type: 'function', function: tool}))
              : undefined,
            response_format: answerSchema && {
              type: 'json_schema',
              json_schema: {...answerSchema, strict: true},
            },
          })
          .then(completionOf),
      ),

    ...(transcriber && {
      async transcribe({bytes, mimeType}) {
        const extension = extensions[mimeType];
        if (!extension) {
          throw new Refusal('not-audio');
        }
        const file = new File([bytes], `audio.${extension}`, {type: mimeType});
        return call(async api =>
          (await api.audio.transcriptions.create({file, model: transcriber})).text.trim(),
        );
      },
    }),
  };
}
