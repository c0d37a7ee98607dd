/** The part that a word plays in a request for a person, however it was mistyped. */

const wordsByRole = {
  /** Someone whose job is to answer. */
  agent: `human humans agent agents operator operators representative representatives rep advisor adviser attendant supervisor manager
    humano humana humanos agente agentes operador operadora representante asesor asesora asesores ejecutivo ejecutiva encargado encargada gerente supervisora
    atendente atendentes assessor consultor consultora`,
  /** Anyone at all, who is asked for only when the customer wants to talk to them. */
  person: `person people someone somebody anyone anybody assistant staff employee owner boss salesperson receptionist specialist technician colleague member team
    persona personas alguien asistente vendedor vendedora empleado empleada responsable dueno duena jefe recepcionista especialista tecnico gente
    pessoa pessoas alguem assistente funcionario funcionaria responsavel dono`,
  real: 'real live actual living verdad verdadera verdade carne',
  bot: 'bot bots robot robots chatbot machine maquina robo',
  /** After "human" or "agent", these name something that is sold or discussed. */
  goods: 'hair resources rights consumption grade fee fees commission',
  talk: `talk talking speak speaking chat chatting contact contacting reach reaching communicate touch hold
    hablar conversar platicar charlar chatear contactar contactarme contacto comunicar comunicarme comunico hablo falar falo contatar contato`,
  pass: `transfer transferring connect connecting direct directing redirect put pass switch forward hand route
    pasar pasas pasa pase pasan pasen transferir transfiere transfieres conectar conecta comunica comunicas comunique comuniquen derivar passar passa passe transfere transfira encaminhe encaminhar`,
  /** Verbs that need no "me" to be about the customer. */
  passMe: `escalate transferred connected directed redirected
    pasame paseme pasenme pasarme comunicame comuniqueme comuniquenme transfiereme transfierame transferirme conectame conecteme conectarme derivame ponme pongame`,
  want: `want wanna gimme need get give request demand prefer like require
    quiero quisiera necesito prefiero deseo solicito exijo dame quero queria preciso prefiro gostaria chama chame chamar`,
  attend:
    'call assist llame ligue atienda atiendan atenderme atender atenda atencion atendimento atendido atendida',
  available: 'available there online disponible disponivel hay tem',
  to: 'to with w wit through over of from con com para pra pro por de al ao',
  a: 'a an the some any one your ur un una el la algun alguna su sus um uma o algum alguma ser',
  me: 'me us',
  please:
    'please pls plz now asap help assistance ayuda ajuda hi hello hey just favor porfa porfavor ya ahora hola urgente agora ja oi ola pf pfv',
  not: 'not dont no never without nao sin sem nunca',
  /** These tell of a talk, or ask about this one, and request none. */
  past: 'ami was were been after already estaba estuve acabo estava acabei',
  /** Words after which a noun is somebody else, or no person at all. */
  apart: 'my our his her their in about for as if when that and or by mi mis en sobre meu minha em',
  /** Proper words that are one slip from a word above. */
  other: `talked walk walking tall tale what chart can cannot cheat coat chap chats contract contacts contacted contracting reached teach teaching each beach react steak sneak
    personal personnel persian agenda aged manage managed operate love like line life five give read deal meal rear want went wait cant wand feed seed
    told sold cold gold hole old couch tough torch term tea steam stuff remember past pasta contrato contratar contar falta faltar calor both boat boot root lead loss
    name same game came date damn arent advise advice advised precio directamente diretamente`,
};

export type Role = keyof typeof wordsByRole;

const shortestMistyped = 4;
const longestWord = 24;
const leastLikelihood = 5;
/** These count only when they are spelt right. */
const changesSense: Role[] = ['not', 'past', 'apart', 'goods'];

const placesIn = (word: string) => [...Array(word.length + 1).keys()];
const withBlanks = (word: string) =>
  placesIn(word)
    .slice(0, -1)
    .map(at => `${word.slice(0, at)}?${word.slice(at + 1)}`);

/** The word with a letter changed, dropped, added or swapped; `?` stands for any letter. */
const slipsOf = (word: string) => [
  ...withBlanks(word),
  ...placesIn(word).flatMap(at => {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    return [
      head + tail.slice(1),
      `${head}?${tail}`,
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
    ];
  }),
];

/** Reversed, so that a word listed twice keeps its first role. */
const entries = (Object.keys(wordsByRole) as Role[])
  .flatMap(role => wordsByRole[role].split(/\s+/).map(word => [word, role] as const))
  .reverse();
const exact = new Map(entries);
const mistyped = new Map(
  entries
    .filter(
      ([word, role]) =>
        word.length >= shortestMistyped && role !== 'other' && !changesSense.includes(role),
    )
    .flatMap(([word, role]) => slipsOf(word).map(slip => [slip, role] as const)),
);

const roleOf = (word: string) =>
  exact.get(word) ?? [word, ...withBlanks(word)].flatMap(form => mistyped.get(form) ?? [])[0];

/** How much a part of a word suggests that it is a word of its own. */
function likelihoodOf(part: string): number {
  const role = exact.get(part);
  if (role) {
    return changesSense.includes(role) ? -Infinity : part.length + 1;
  }
  if (part.length > shortestMistyped && roleOf(part)) {
    return part.length - 2;
  }
  return part.length >= shortestMistyped ? -1 : -Infinity;
}

/** Two words with nothing, or a stray letter, where the space belongs. */
function runTogether(word: string): string[] | undefined {
  return placesIn(word)
    .flatMap(at =>
      [0, 1].map(stray => {
        const [head, tail] = [word.slice(0, at), word.slice(at + stray)];
        return {
          parts: [head, tail],
          likelihood: likelihoodOf(head) + likelihoodOf(tail) - 3 * stray,
        };
      }),
    )
    .filter(({likelihood}) => likelihood >= leastLikelihood)
    .sort((a, b) => b.likelihood - a.likelihood)[0]?.parts;
}

export function rolesOf(word: string): Role[] {
  const role = word.length > longestWord ? 'other' : roleOf(word);
  return role ? [role] : (runTogether(word) ?? [word]).map(part => roleOf(part) ?? 'other');
}
