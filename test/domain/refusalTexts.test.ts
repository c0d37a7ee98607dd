import {readdirSync, readFileSync} from 'node:fs';

const filesIn = folder =>
  readdirSync(folder, {recursive: true})
    .map(name => `${folder}/${name}`)
    .filter(path => /\.tsx?$/.test(path));

const locales = filesIn('src')
  .filter(path => path.endsWith('locales/en.ts'))
  .map(path => require(`../../${path}`).en);

test('every refusal that the code can raise has a sentence', () => {
  const worded = locales
    .flatMap(({refusals = {}}) => Object.keys(refusals))
    .map(key => key.replace(/_(one|other)$/, ''));
  const raised = ['domain', 'functions/src', 'src']
    .flatMap(filesIn)
    .flatMap(path =>
      [...readFileSync(path, 'utf8').matchAll(/new Refusal\(\s*'([\w-]+)'/g)].map(
        ([, code]) => code,
      ),
    );
  expect(raised.length).toBeGreaterThan(20);
  expect([...new Set(raised)].filter(code => !worded.includes(code))).toEqual([]);
});

test('no two features word the same refusal', () => {
  const codes = locales.flatMap(({refusals = {}}) => Object.keys(refusals));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
