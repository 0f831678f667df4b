import {getDocumentProxy} from 'unpdf';

async function readPage(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const {items} = await page.getTextContent();
  const [, , width, height] = page.view;
  const visibleItems = items.filter((item) => item.str.trim() !== '');
  return {
    width,
    height,
    text: items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join(''),
    textRight: Math.max(...visibleItems.map((item) => item.transform[4] + item.width)),
  };
}

/** Resolves to the pages of a PDF, each `{width, height, text, textRight}`. Lengths are in points. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(Array.from({length: pdf.numPages}, (_, index) => readPage(pdf, index + 1)));
}
