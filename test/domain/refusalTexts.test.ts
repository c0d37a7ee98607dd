import {readdirSync, readFileSync} from 'node:fs';
import {pooledKeys} from '@test/support/pooledWords';

const listSourceFiles = directory =>
  readdirSync(directory, {recursive: true})
    .map(name => `${directory}/${name}`)
    .filter(path => /\.tsx?$/.test(path));

const refusalKeys = pooledKeys('refusals');

test('every refusal code in the source has a translation', () => {
  const translatedCodes = refusalKeys.map(key => key.replace(/_(one|other)$/, ''));
  const thrownCodes = ['domain', 'functions/src', 'src']
    .flatMap(listSourceFiles)
    .flatMap(path => [...readFileSync(path, 'utf8').matchAll(/new Refusal\(\s*'([\w-]+)'/g)])
    .map(([, code]) => code);
  expect(thrownCodes.length).toBeGreaterThan(20);
  expect([...new Set(thrownCodes)].filter(code => !translatedCodes.includes(code))).toEqual([]);
});

test('no two features translate the same refusal code', () => {
  expect(refusalKeys.filter((key, index) => refusalKeys.indexOf(key) !== index)).toEqual([]);
});
