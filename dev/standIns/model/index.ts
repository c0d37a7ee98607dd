/** A stand-in for a language model: fixed rules behind the OpenAI protocol. It understands nothing. */
import express, {Router} from 'express';
import {newId} from '@domain/kernel/newId';
import {assistantSkills} from './assistantSkills';
import {reportSkills} from './reportSkills';
import {sellingSkills} from './sellingSkills';
import type {ChatRequest, Skill, Skills} from './Skill';

const skills: Skills = {...assistantSkills, ...reportSkills, ...sellingSkills};

export const standInTranscript = '[Stand-in transcript: set a real model to hear the words]';

/** The body of a chat completion. Tests inject these to script the model. */
export function completionBody(reply: ReturnType<Skill>) {
  const message =
    'tool' in reply
      ? {
          content: null,
          tool_calls: [
            {
              id: `call_${newId()}`,
              type: 'function',
              function: {name: reply.tool, arguments: JSON.stringify(reply.input)},
            },
          ],
        }
      : {content: JSON.stringify(reply.answer)};
  return {
    model: 'stand-in',
    choices: [
      {
        index: 0,
        finish_reason: 'tool' in reply ? 'tool_calls' : 'stop',
        message: {role: 'assistant', refusal: null, ...message},
      },
    ],
  };
}

const invalid = (message: string) => ({error: {type: 'invalid_request_error', message}});

export const modelStandIn = () =>
  Router()
    .post('/chat/completions', ({body}: {body: ChatRequest}, response) => {
      // Mirrors reasoning models, which accept only their default temperature.
      if ('temperature' in body) {
        return response.status(400).json(invalid("Unsupported parameter: 'temperature'"));
      }
      const skill = skills[body.response_format?.json_schema.name ?? ''];
      return skill
        ? response.json(completionBody(skill(body)))
        : response.status(400).json(invalid('The stand-in has no rules for this prompt'));
    })
    .post(
      '/audio/transcriptions',
      express.raw({type: 'multipart/form-data', limit: '25mb'}),
      ({body}, response) => {
        const form = String(body);
        // It cannot listen, but a test can put the words in the file between two markers.
        const text = /SAYS<(.*?)>/.exec(form)?.[1] ?? standInTranscript;
        return /filename="[^"]+\.(flac|mp3|mp4|m4a|ogg|wav|webm)"/.test(form)
          ? response.json({text})
          : response.status(400).json(invalid('Invalid file format'));
      },
    );
