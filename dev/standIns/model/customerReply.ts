/** Picks a tool by keywords, and pours its results into fixed sentences. */
import {fold, wordsOf} from '@domain/search/searchKeys';
import type {ChatRequest, Skill} from './Skill';

type Result = Record<string, string>;
type Move = ReturnType<Skill>;
/** Yields a call of a tool, and is given its results. Returns null when it has nothing to say. */
type Script = Generator<{tool: string; input: object}, Move | null, Result[]>;

const sentences = {
  en: {
    hello:
      'Hello! Fixed rules stand in for an AI model here. Ask about the shop, a product or a booking.',
    noted: 'Thank you, I have noted that.',
    available: 'available',
    soldOut: 'sold out; write “let me know” to hear when it is back',
    free: 'has these times free. Which one suits you?',
    booked: 'Your appointment is booked',
    cancelled: 'Your appointment is cancelled',
  },
  es: {
    hello:
      '¡Hola! Aquí unas reglas fijas sustituyen al modelo de IA. Pregunta por la tienda, un producto o una cita.',
    noted: 'Gracias, lo he anotado.',
    available: 'disponibles',
    soldOut: 'agotado; escribe «avísame» para saber cuándo vuelve',
    free: 'tiene estos horarios libres. ¿Cuál prefieres?',
    booked: 'Tu cita quedó reservada',
    cancelled: 'Tu cita quedó cancelada',
  },
};

interface Chat {
  /** What the customer has said since the last reply, folded. */
  latest: string;
  /** What they said before that reply. */
  before: string;
  lastReply: string;
  say: (typeof sentences)['en'];
}

const reply = (text: string, cited: Result[] = []): Move => ({
  answer: {
    reply: text,
    kind: cited.length > 0 ? 'answer' : 'smallTalk',
    sourceIds: cited.map(({sourceId}) => sourceId),
    announces: null,
    confidence: 'high',
  },
});
const call = (tool: string, input: object = {}) => ({tool, input});
const when = ({day, start = ''}: Result) => `${day}, ${start.slice(-5)}`;
const timeIn = (text: string) => /\d?\d:\d\d/.exec(text)?.[0].padStart(5, '0');

function* booking({latest, lastReply, say}: Chat): Script {
  const services = yield call('list_services');
  const namedIn = (text: string) =>
    services.find(({name = ''}) =>
      wordsOf(name).some(word => word.length > 3 && fold(text).includes(word)),
    );
  const service = namedIn(latest) ?? namedIn(lastReply) ?? services[0];
  if (!service) {
    return null;
  }
  const {serviceId} = service;
  const slots = yield call('list_free_slots', {serviceId, from: null});
  const chosen = slots.find(({start}) => start?.slice(-5) === timeIn(latest));
  const [booked] = chosen ? yield call('book_appointment', {serviceId, start: chosen.start}) : [];
  if (booked) {
    return reply(`${say.booked}: ${booked.service}, ${when(booked)}.`, [booked]);
  }
  return slots.length > 0
    ? reply(
        [`${service.name} ${say.free}`, ...slots.slice(0, 3).map(slot => `• ${when(slot)}`)].join(
          '\n',
        ),
        slots,
      )
    : null;
}

function* cancelling({say}: Chat): Script {
  const [next] = yield call('list_appointments');
  const [cancelled] = next
    ? yield call('cancel_appointment', {appointmentId: next.appointmentId})
    : [];
  return cancelled ? reply(`${say.cancelled}: ${when(cancelled)}.`, [cancelled]) : null;
}

function* waitingForSlot({say}: Chat): Script {
  const [next] = yield call('list_appointments');
  const noted = next
    ? yield call('wait_for_earlier_slot', {appointmentId: next.appointmentId, partOfDay: 'any'})
    : [];
  return noted.length > 0 ? reply(say.noted, noted) : null;
}

function* waitingForStock({before, say}: Chat): Script {
  const soldOut = (yield call('search_catalogue', {query: before})).find(
    ({available}) => !available,
  );
  const noted = soldOut ? yield call('wait_for_stock', {variantId: soldOut.variantId, qty: 1}) : [];
  return noted.length > 0 ? reply(say.noted, noted) : null;
}

function* qualifying({latest, say}: Chat): Script {
  const noted = yield call('record_lead', {need: null, budget: latest.slice(0, 200), timing: null});
  return noted.length > 0 ? reply(say.noted) : null;
}

function* products({latest, say}: Chat): Script {
  const found = (yield call('search_catalogue', {query: latest})).slice(0, 3);
  const lines = found.map(
    ({name, price, available}) =>
      `${name}: ${price} (${available ? `${available} ${say.available}` : say.soldOut})`,
  );
  return found.length > 0 ? reply(lines.join('\n'), found) : null;
}

const maxQuotedLines = 3;

function* answerFromArticle({latest}: Chat): Script {
  const [article] = yield call('search_articles', {query: latest});
  if (!article?.text) {
    return null;
  }
  const lines = article.text.replace(/[*#]/g, '').trim().split(/\n+/);
  const isTruncated = lines.length > maxQuotedLines;
  const replyLines = isTruncated ? [...lines.slice(0, maxQuotedLines), article.url] : lines;
  return reply(replyLines.join('\n'), [article]);
}

const scripts: [RegExp, (chat: Chat) => Script][] = [
  [/cancel/, cancelling],
  [/earlier|sooner|mas temprano|adelantar/, waitingForSlot],
  [/\bbook|appointment|\bcita\b|reserv|agendar|\d:\d\d/, booking],
  [/let me know|avisame/, waitingForStock],
  [/budget|presupuesto/, qualifying],
  [/\b(have|sell|much|price|stock|buy|tienen|venden|cuanto|precio|comprar)\b/, products],
  [/./, answerFromArticle],
  [/./, products],
];

function chatOf({messages}: ChatRequest): Chat {
  const replyAt = messages.findLastIndex(
    ({role, tool_calls: calls}) => role === 'assistant' && !calls,
  );
  const said = (part: typeof messages) =>
    fold(
      part
        .filter(({role}) => role === 'user')
        .map(({content}) => content)
        .join(' '),
    ).slice(-300);
  return {
    latest: said(messages.slice(replyAt + 1)),
    before: said(messages.slice(replyAt - 1, replyAt)),
    lastReply: messages[replyAt]?.content ?? '',
    say: sentences[
      /\b(hola|quiero|tienen|cuanto|gracias|una|cita)\b/.test(said(messages)) ? 'es' : 'en'
    ],
  };
}

/** Each request replays the scripts against the results so far, up to the first call not yet made. */
export const customerReply: Skill = request => {
  const chat = chatOf(request);
  if (/^\W*(hi|hello|hey|hola|buenas)\W*$/.test(chat.latest)) {
    return reply(chat.say.hello);
  }
  const offered = request.tools?.map(tool => tool.function.name) ?? [];
  const returned = request.messages
    .filter(({role}) => role === 'tool')
    .map(({content}): Result[] => JSON.parse(content ?? '').results ?? []);
  for (const [, start] of scripts.filter(([keywords]) => keywords.test(chat.latest))) {
    const script = start(chat);
    let step = script.next();
    while (!step.done) {
      const results = offered.includes(step.value.tool) ? returned.shift() : [];
      if (!results) {
        return step.value;
      }
      step = script.next(results);
    }
    if (step.value) {
      return step.value;
    }
  }
  return call('hand_off', {reason: 'noSource', summary: ''});
};
