import {buffer} from 'node:stream/consumers';
import type {Workspace} from '@domain/workspace/records';
import type {Scope} from '../store/Unit';
import {registerFonts} from './fonts';
import {contentBottom, contentWidth, ink, margin, Pages, pageSize} from './Pages';

interface Heading {
  title: string;
  subtitle: string;
}

// In points.
const logoBox = {width: 120, height: 46};
const titleWidth = 170;

const pageLabels = {
  en: (page: number, count: number) => `Page ${page} of ${count}`,
  es: (page: number, count: number) => `Página ${page} de ${count}`,
};

async function readLogo(scope: Scope) {
  const {logoFileId} = scope.workspace;
  const [file, image] = logoFileId
    ? await Promise.all([
        scope.batch(({store}) => store.files.get(logoFileId)),
        scope.services.files.readThumbnail(scope, logoFileId),
      ])
    : [];
  const size = file?.dimensions;
  return size && image
    ? {image, width: Math.min(logoBox.width, (logoBox.height * size.width) / size.height)}
    : null;
}

function drawLetterhead(
  pages: Pages,
  name: string,
  logo: {image: Buffer; width: number} | null,
  {title, subtitle}: Heading,
) {
  const indent = logo ? logo.width + 12 : 0;
  const width = contentWidth - titleWidth - indent;
  const nameHeight = pages.heightOf(name, 'brand', width);
  const height = Math.max(logoBox.height, nameHeight);
  if (logo) {
    pages.document.image(logo.image, margin, margin, {
      fit: [logo.width, logoBox.height],
      valign: 'center',
    });
  }
  pages.write(name, 'brand', {x: margin + indent, y: margin + (height - nameHeight) / 2, width});
  const titleHeight = pages.write(title, 'title', {align: 'right'});
  pages.write(subtitle, 'quiet', {y: margin + titleHeight + 2, align: 'right'});
  pages.y += height + 14;
  pages.document.rect(margin, pages.y, contentWidth, 2).fill(ink.primary);
  pages.y += 22;
}

function drawFooters(pages: Pages, {name, language}: Workspace) {
  const {count} = pages.document.bufferedPageRange();
  const y = contentBottom + 18;
  for (let page = 0; page < count; page++) {
    pages.document.switchToPage(page);
    pages.rule({y: y - 8});
    pages.write(name, 'note', {y, width: contentWidth - titleWidth});
    pages.write(pageLabels[language](page + 1, count), 'note', {y, align: 'right'});
  }
}

/** A PDF under the business's name and logo, with numbered pages and an embedded font. */
export async function renderPdf(
  scope: Scope,
  heading: Heading,
  draw: (pages: Pages) => void,
): Promise<Buffer> {
  const {workspace} = scope;
  const [{default: PdfDocument}, logo] = await Promise.all([import('pdfkit'), readLogo(scope)]);
  const document = new PdfDocument({
    size: [pageSize.width, pageSize.height],
    margins: {top: margin, left: margin, right: margin, bottom: pageSize.height - contentBottom},
    bufferPages: true,
    lang: workspace.language,
    info: {Title: `${heading.title} · ${heading.subtitle}`, Author: workspace.name},
  });
  await registerFonts(document);
  const pages = new Pages(document);
  drawLetterhead(pages, workspace.name, logo, heading);
  draw(pages);
  drawFooters(pages, workspace);
  document.end();
  return buffer(document);
}
