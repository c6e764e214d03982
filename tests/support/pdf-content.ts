import { inflateSync } from 'node:zlib';
import { extractText } from 'unpdf';

/** The text of each page, with every run of white space as one space. */
export async function readPdfPages(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content));
  return text.map((pageText) => pageText.replace(/\s+/g, ' '));
}

export function countPdfImages(content: Buffer) {
  return content.toString('latin1').split('/Subtype /Image').length - 1;
}

/** The inflated streams of the file, which include the drawing operators of its pages. */
export function readPdfOperators(content: Buffer) {
  const matches = content.toString('latin1').matchAll(/\/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs);
  return Array.from(matches, ([, data]) => inflateSync(Buffer.from(data, 'latin1')).toString('latin1')).join(
    '\n',
  );
}
