import type { Rect } from '../../src/domain/geometry';
import { runFileTool } from './runFileTool';

// These read a PDF with qpdf and Poppler, which share no code with the app's writer.

const WORD_BOX_PATTERN = /<word xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;

/** Throws on an error or a warning. */
export function checkPdf(bytes: Uint8Array): string {
  return runFileTool(bytes, 'qpdf', (path) => ['--check', path]).toString();
}

/** Returns each page's text in drawing order, with single spaces between the words. */
export function readPdfPages(bytes: Uint8Array): string[] {
  const text = runFileTool(bytes, 'pdftotext', (path) => ['-raw', path, '-']).toString();
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
}

export function readPdfInfo(bytes: Uint8Array): string {
  return runFileTool(bytes, 'pdfinfo', (path) => [path]).toString();
}

/** Returns the whole file with its content streams decompressed. */
export function readPdfSource(bytes: Uint8Array): string {
  return runFileTool(bytes, 'qpdf', (path) => ['--qdf', path, '-']).toString('latin1');
}

export function listPdfBookmarks(bytes: Uint8Array): { title: string; pageNumber: number }[] {
  const json = runFileTool(bytes, 'qpdf', (path) => ['--json', '--json-key=outlines', path]);
  const { outlines } = JSON.parse(json.toString()) as {
    outlines: { title: string; destpageposfrom1: number }[];
  };
  return outlines.map(({ title, destpageposfrom1 }) => ({ title, pageNumber: destpageposfrom1 }));
}

/** The sizes are in pixels. */
export function listPdfImages(
  bytes: Uint8Array,
  pageNumber: number,
): { width: number; height: number }[] {
  return runFileTool(bytes, 'pdfimages', (path) => ['-list', path])
    .toString()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .filter(([page, , type]) => Number(page) === pageNumber && type === 'image')
    .map(([, , , width, height]) => ({ width: Number(width), height: Number(height) }));
}

function isOverlapping(a: Rect, b: Rect): boolean {
  const overlapX = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const overlapY = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  // A word's box includes the font's line spacing, which tightly set lines share.
  return overlapX > 0.5 && overlapY > 0.2 * Math.min(a.height, b.height);
}

export function findOverlappingWords(bytes: Uint8Array): string[] {
  const html = runFileTool(bytes, 'pdftotext', (path) => ['-bbox', path, '-']).toString();
  return html.split('<page ').flatMap((pageHtml) => {
    const words = [...pageHtml.matchAll(WORD_BOX_PATTERN)].map(([, x, y, right, bottom, text]) => ({
      x: Number(x),
      y: Number(y),
      width: Number(right) - Number(x),
      height: Number(bottom) - Number(y),
      text: String(text),
    }));
    return words
      .filter((word) => words.some((other) => other !== word && isOverlapping(word, other)))
      .map(({ text }) => text);
  });
}
