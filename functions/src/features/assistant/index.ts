import type {Feature} from '@server/core/Feature';
import {answerJob} from './answer';
import {rehearse, suggestReply} from './drafts';
import {checkModel, saveAiSettings} from './settings';
import {fallSilent, followMessages, handOffUndelivered, switchAssistant} from './turns';

export const assistantFeature: Feature = {
  name: 'assistant',
  commands: [saveAiSettings, checkModel, switchAssistant, suggestReply, rehearse],
  jobs: [answerJob],
  reactions: [followMessages, handOffUndelivered, fallSilent],
};
