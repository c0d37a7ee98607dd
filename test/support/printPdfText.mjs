// Prints the text of the PDF on standard input. It is a program because Jest cannot load PDF.js.
import {buffer} from 'node:stream/consumers';
import {extractText} from 'unpdf';

const {text} = await extractText(new Uint8Array(await buffer(process.stdin)));
console.log(text.join('\n'));
