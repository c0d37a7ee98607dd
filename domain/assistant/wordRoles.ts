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
  to: 'to with w wit through over of con com para pra pro por de al ao',
  a: 'a an the some any one your ur un una el la algun alguna su sus um uma o algum alguma ser',
  me: 'me us',
  please:
    'please pls plz now asap help hi hello hey just favor porfa porfavor ya ahora hola urgente agora ja oi ola pf pfv',
  not: 'not dont no never without nao sin sem nunca',
  /** These tell of a talk, or ask about this one, and request none. */
  past: 'ami was were been after already estaba estuve acabo estava acabei',
  /** Words after which a noun is somebody else, or no person at all. */
  apart:
    'my our his her their in about for as if when that and or from by mi mis en sobre meu minha em',
  /** Proper words that are one slip from a word above. */
  other: `talked walk walking tall tale what chart cat hat cheat coat chap chats contract contacts contacted contracting reached teach teaching each beach react peak steak sneak
    personal personnel persian agenda aged manage managed operate love like line life five give read deal meal rear want went wait cant wand feed seed
    told sold cold gold hole old couch tough torch term tea steam stuff remember past pasta contrato contratar contar falta faltar calor both boat boot root lead loss
    name same game came date damn arent advise advice advised precio`,
};

export type Role = keyof typeof wordsByRole;

const shortestMistyped = 4;
const longestWord = 30;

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
        word.length >= shortestMistyped && !['other', 'apart', 'past', 'goods'].includes(role),
    )
    .flatMap(([word, role]) => slipsOf(word).map(slip => [slip, role] as const)),
);

/** Words typed without the space between them: two that we know, or a long one and any other. */
function runTogether(word: string, known: 'both' | 'one'): Role[] | undefined {
  const isTelling = (part: string) => exact.has(part) && part.length > shortestMistyped;
  return placesIn(word)
    .map(at => [word.slice(0, at), word.slice(at)])
    .find(parts =>
      known === 'both'
        ? parts.every(part => exact.has(part)) && word.length > 2
        : parts.some(isTelling) && parts.every(part => part.length >= shortestMistyped),
    )
    ?.map(part => exact.get(part) ?? 'other');
}

export function rolesOf(word: string): Role[] {
  const role = word.length > longestWord ? 'other' : exact.get(word);
  if (role) {
    return [role];
  }
  const [guess] = [word, ...withBlanks(word)].flatMap(form => mistyped.get(form) ?? []);
  return guess ? [guess] : (runTogether(word, 'both') ?? runTogether(word, 'one') ?? ['other']);
}
