import {toTeam} from '@domain/assistant/wording';
import {en as common} from '@shared/locales/en';

export const en = {
  title: 'Customer assistant',
  transcript: 'Transcript: {{words}}',
  citation: {
    article: 'From the article “{{label}}”',
    product: 'From the catalogue: {{label}}',
    service: 'From the agenda: {{label}}',
    appointment: 'Appointment: {{label}}',
  },
  switch: {
    turnOn: 'Turn the AI assistant on',
    turnOff: 'Turn the AI assistant off',
    isOn: 'The assistant now answers this conversation',
    isOff: 'The assistant is off in this conversation',
  },
  suggestion: {ask: 'Suggest a reply', title: 'Suggested reply', use: 'Edit before sending'},
  setup: {
    personalityExample: 'You are Illa, the patient assistant of a family shop.',
    personalityHint:
      'Who it is and how it behaves. Put facts such as prices and hours in articles.',
    sourcesHint:
      'It answers only from these, and hands anything else to your team. With the agenda, it also books, moves and cancels.',
    startsOnHint: 'Agents can turn it on or off in any conversation. Their reply turns it off.',
    editInPortal: 'To change these settings or try them out, sign in to the web portal.',
    noModel:
      'This Hilanda server has no AI model, so the assistant stays off. Ask whoever runs the server to set one up.',
  },
  rehearsal: {
    title: 'Try it out',
    hint: 'Uses the settings above, saved or not. Nothing is sent, booked or changed.',
    write: 'Write as a customer',
    send: 'Send',
    restart: 'Start again',
    thinking: 'The assistant is writing…',
    author: 'AI assistant',
    handoff: toTeam.en.reason,
  },
  records: {aiSettings: 'Assistant settings'},
  fields: {
    personality: 'Personality',
    tone: 'Tone',
    allowedSources: 'Allowed sources',
    startsOn: 'Answers new conversations on',
  },
  values: {
    failedJobs: {assistant: 'An answer by the AI assistant', leadScore: 'Scoring a lead'},
    aiSettings: {
      friendly: 'Friendly',
      professional: 'Professional',
      playful: 'Playful',
      brief: 'Brief',
      articles: 'Public articles',
      catalogue: 'Catalogue',
      agenda: 'Agenda',
      ...common.channel,
    },
  },
  refusals: {
    'no-suggestion':
      'The assistant’s sources have no sure answer to this. Write this reply yourself.',
    'customer-has-appointment': 'The customer has another appointment at that time.',
    'time-not-free': 'Nobody is free at that time.',
  },
};
