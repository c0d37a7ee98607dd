/** Writes the security rules and indexes that the collections declare; `--check` only compares. */
import {readFileSync, writeFileSync} from 'node:fs';
import {indexFile} from './firestore/indexes';
import {securityRules} from './firestore/securityRules';

const files = {'firestore.rules': securityRules(), 'firestore.indexes.json': indexFile()};

for (const [path, contents] of Object.entries(files)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, contents);
  } else if (readFileSync(path, 'utf8') !== contents) {
    console.error(`${path} is out of date: run \`npm run generate\`.`);
    process.exitCode = 1;
  }
}
