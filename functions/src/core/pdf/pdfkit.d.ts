import type {Font} from 'fontkit';

declare global {
  namespace PDFKit.Mixins {
    interface PDFFont {
      /** PDFKit documents parsed fontkit fonts as a source, which `@types/pdfkit` lacks. */
      registerFont(name: string, src: Font): this;
    }
  }
}
