import type {MessageContent} from '../inbox/message';
import type {Language} from '../kernel/fields';
import {wordsOf} from '../search/searchKeys';

export const surveyScores = [1, 2, 3, 4, 5] as const;

const wording = {
  en: {
    question: (business: string) =>
      `How was your conversation with ${business}? Answer from 1 (poor) to 5 (excellent), and add a comment after the number if you like.`,
    scale: ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'],
  },
  es: {
    question: (business: string) =>
      `¿Qué tal fue tu conversación con ${business}? Responde del 1 (mala) al 5 (excelente) y, si quieres, añade un comentario después del número.`,
    scale: ['Mala', 'Regular', 'Buena', 'Muy buena', 'Excelente'],
  },
};

const choiceIdOf = (score: number) => `survey:${score}`;

export const surveyMessage = (business: string, language: Language): MessageContent => ({
  text: wording[language].question(business),
  choices: surveyScores.map(score => ({
    id: choiceIdOf(score),
    label: `${score} · ${wording[language].scale[score - 1]}`,
  })),
});

/** First words that tell "5 great service" from "2 black polos". */
const openersOfAnOpinion = new Set(
  `very really great good excellent perfect amazing awesome nice fine ok okay thanks thank bad poor terrible awful slow
  fast quick too not never nobody but because you your the it i all everything super helpful friendly rude loved
  muy gracias muchas excelente perfecto genial bien buen buena bueno mal mala malo pesimo pesima regular lento rapido
  todo pero porque no nadie nunca me la el fue demoraron tardaron muito obrigado obrigada otimo bom ruim`.split(
    /\s+/,
  ),
);

const typedScore =
  /^([1-5])(?:\s*(?:\/|out of|of|de)\s*5)?(?:\s*(?:stars?|estrellas?|puntos?))?(?![\p{L}\p{N}])(\s*[,.;:!·–—\n-]+)?\s*([^]*)$/iu;

export interface SurveyAnswer {
  score: number;
  comment: string | null;
}

/** Null for anything that is not plainly a score, so that an order or a question reaches a person. */
export function readSurveyAnswer({
  text,
  choiceId,
  attachments,
}: MessageContent): SurveyAnswer | null {
  if (choiceId || attachments?.length) {
    const tapped = surveyScores.find(score => choiceIdOf(score) === choiceId);
    return tapped ? {score: tapped, comment: null} : null;
  }
  const plain = text
    .replace(/\ufe0f|\u20e3/g, '')
    .trim()
    .replace(/^[⭐★]+/u, stars => `${stars.length} `);
  const [, score, separator, rest = ''] = typedScore.exec(plain) ?? [];
  const [firstWord] = wordsOf(rest);
  if (!score || /[?¿]|^[/\d]/.test(rest)) {
    return null;
  }
  const isComment = !firstWord || separator || openersOfAnOpinion.has(firstWord);
  return isComment ? {score: Number(score), comment: rest || null} : null;
}
