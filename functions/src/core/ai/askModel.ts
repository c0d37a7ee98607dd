import {buffer} from 'node:stream/consumers';
import {z} from 'zod';
import {Refusal} from '@domain/kernel/Refusal';
import {spend} from '../store/allowances';
import type {Scope} from '../store/Unit';
import type {Completion, LanguageModel, Prompt, Schema, Turn} from './LanguageModel';

/** The model, once this call has been counted against the workspace's daily cap. */
async function meteredModel({services: {model}, batch}: Scope): Promise<LanguageModel> {
  if (!model) {
    throw new Refusal('ai-not-set-up');
  }
  if (!(await batch(unit => spend(unit, {key: 'ai', most: model.dailyCap})))) {
    throw new Refusal('ai-cap-reached');
  }
  return model;
}

export const askModel = async (scope: Scope, prompt: Prompt): Promise<Completion> =>
  (await meteredModel(scope)).complete(prompt);

/** Strict mode wants every field present, so write `nullable()` where you would `optional()`. */
export function schemaOf(shape: z.ZodType): Schema {
  const {$schema, ...schema} = z.toJSONSchema(shape);
  return schema;
}

/** Null unless the model's text is JSON of this shape. */
export function readJson<Value>(shape: z.ZodType<Value>, text: string): Value | null {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** One question whose answer must fit a schema; anything else is refused as `ai-unavailable`. */
export async function askForJson<Value>(
  scope: Scope,
  name: string,
  shape: z.ZodType<Value>,
  turns: Turn[],
): Promise<Value> {
  const {content} = await askModel(scope, {turns, answerSchema: {name, schema: schemaOf(shape)}});
  const answer = readJson(shape, content);
  if (answer === null) {
    throw new Refusal('ai-unavailable');
  }
  return answer;
}

export async function transcribeFile(scope: Scope, fileId: string): Promise<string> {
  const file = await scope.batch(({store}) => store.files.require(fileId));
  const {transcribe} = await meteredModel(scope);
  if (!transcribe) {
    throw new Refusal('ai-not-set-up');
  }
  return transcribe({
    bytes: await buffer(scope.services.files.read(scope, file)),
    mimeType: file.mimeType,
  });
}
