import {inspect} from 'node:util';
import isEqual from 'fast-deep-equal';
import {openShop} from '@dev/sample/index';
import {Refusal} from '@domain/kernel/Refusal';
import {mutationsOf} from '@test/support/mutations';
import {pooledKeys} from '@test/support/pooledWords';
import {testBackend} from '@test/support/testBackend';
import {takeTour} from '@test/support/tour/index';
import {undone} from '@test/support/undone';

/** Of each step's spoiled inputs, this many that its schema stops and this many that it lets by. */
const perStep = Number(process.env.MUTATIONS ?? 1);

const wordedRefusals = pooledKeys('refusals').map(key => key.replace(/_(one|other)$/, ''));

/** A wrong invite code and a fruitless call to the model still count towards their limits. */
const isCountedAttempt = path => /^joinAttempts\/|\/allowances\//.test(path);

let turns = 0;

function chosenFor({command: {input: schema}, input}) {
  const valid = schema.parse(input);
  const [stopped, passed] = [[], []];
  for (const mutation of mutationsOf(input, turns++)) {
    const {success, data} = schema.safeParse(mutation.input);
    // One that the schema mends, as by dropping a key, is the step itself.
    if (!isEqual(data, valid)) {
      (success ? passed : stopped).push(mutation);
    }
    if (Math.min(stopped.length, passed.length) >= perStep) {
      break;
    }
  }
  return [...stopped.slice(0, perStep), ...passed.slice(0, perStep)];
}

async function faultOf({services}, {person, command}, input) {
  const {result: error, written} = await undone(services.firestore, () =>
    person.run(command, input).then(
      () => null,
      thrown => thrown,
    ),
  );
  if (!(error instanceof Refusal)) {
    return error && String(error).slice(0, 200);
  }
  if (!wordedRefusals.includes(error.code)) {
    return `${error.code} has no sentence`;
  }
  return written.every(isCountedAttempt) ? null : `${error.code} after writing ${written}`;
}

test(
  'a command with spoiled input succeeds, or is refused in words and writes nothing',
  async () => {
    const backend = await testBackend();
    const faults = [];
    await takeTour(await openShop(backend), async (step, take) => {
      for (const {path, replacement, input} of step.kind === 'command' ? chosenFor(step) : []) {
        const fault = await faultOf(backend, step, input);
        if (fault) {
          faults.push(`${step.name} with ${path} = ${inspect(replacement).slice(0, 60)}: ${fault}`);
        }
      }
      return take();
    });
    expect(faults).toEqual([]);
    expect({}.isPolluted).toBeUndefined();
  },
  180_000 * perStep,
);
