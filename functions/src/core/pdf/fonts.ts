import {readFile} from 'node:fs/promises';
import type {Font} from 'fontkit';

const fontWeights = ['Regular', 'SemiBold', 'Bold', 'ExtraBold'] as const;

/** Parsing a font takes longer than drawing a quote, so all documents share the parsed fonts. */
const parsedFonts = new Map<string, Font>();

/** Registers each weight of Inter on `document` under the weight's name. */
export async function registerFonts(document: PDFKit.PDFDocument): Promise<void> {
  const {create} = await import('fontkit');
  for (const weight of fontWeights) {
    const font =
      parsedFonts.get(weight) ??
      (create(await readFile(`assets/fonts/Inter-${weight}.ttf`)) as Font);
    parsedFonts.set(weight, font);
    document.registerFont(weight, font);
  }
}
