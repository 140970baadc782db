import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const open = pdf =>
  getDocument({ data: new Uint8Array(pdf), verbosity: 0 }).promise;

export async function textOf(pdf, pageNumber = 1) {
  const page = await (await open(pdf)).getPage(pageNumber);
  const { items } = await page.getTextContent();
  return items.map(item => item.str + (item.hasEOL ? '\n' : '')).join('');
}

export async function pixelsOf(pdf) {
  const page = await (await open(pdf)).getPage(1);
  const viewport = page.getViewport({ scale: 1.5 });
  const canvas = createCanvas(viewport.width, viewport.height);
  const canvasContext = canvas.getContext('2d');
  await page.render({ canvasContext, viewport }).promise;
  return canvasContext.getImageData(0, 0, canvas.width, canvas.height);
}
