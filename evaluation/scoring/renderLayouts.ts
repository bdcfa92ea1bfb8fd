/**
 * Usage: tsx evaluation/scoring/renderLayouts.ts LAYOUTS_DIRECTORY OUTPUT_DIRECTORY [FONT_FILE...]
 *
 * Renders each DOMAIN-NAME.html in Chromium as a PDF and as a tilted, blurred photo, with labels for
 * score_documents.py. In a layout, `<var class="TYPE">` is a private value, and `<cite>` counts
 * neither way. With handwriting fonts, each layout is only photographed, with its values in the
 * next font. CHROMIUM_PATH overrides the browser's path.
 */
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { SPECIALIST_KINDS } from '../../src/types/specialist';
import { labelKeptWord, type PageLabels, writeLabelledDocument } from './documentLabels';

const VIEWPORT = { width: 816, height: 1056 };
const BASE_STYLE = `
  body { margin: 0; padding: 56px; box-sizing: border-box; width: 816px; font: 13px/1.4 sans-serif }
  var, cite { font-style: inherit } table { width: 100%; border-collapse: collapse; margin: 12px 0 }
  td, th { text-align: left; vertical-align: top; padding: 3px 10px 3px 4px } small { display: block }`;
const PHOTO_STYLE = `
  html { background: linear-gradient(120deg, #f4f0e6, #c9c5bd); overflow: hidden; height: 100% }
  body { transform: perspective(2400px) rotateX(3deg) rotate(-1.2deg); filter: blur(0.4px) }`;

async function createHandwritingStyle(fontPath: string): Promise<string> {
  // The overrides bring a word's labelled box close to its ink.
  return `
    @font-face {
      font-family: handwriting; ascent-override: 75%; descent-override: 20%;
      src: url(data:font/woff2;base64,${await readFile(fontPath, 'base64')})
    }
    var { font: 1.35em/1 handwriting; color: #1a2a6c }`;
}

async function readLabels(page: Page): Promise<PageLabels> {
  const runs = await page.evaluate(({ width, height }) => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const nodes: Node[] = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return nodes
      .filter((node) => !node.parentElement?.closest('cite, style'))
      .map((node) => ({
        type: node.parentElement?.closest('var')?.className,
        words: Array.from((node.textContent ?? '').matchAll(/\S+/g), ({ 0: text, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + text.length);
          const boxes = Array.from(range.getClientRects(), (rectangle) => ({
            x: rectangle.x / width,
            y: rectangle.y / height,
            w: rectangle.width / width,
            h: rectangle.height / height,
          }));
          return { text, boxes };
        }),
      }));
  }, VIEWPORT);
  const labels: PageLabels = { values: [], keep: [] };
  for (const { type, words } of runs) {
    const text = words.map((word) => word.text).join(' ');
    if (type) labels.values.push({ type, text, boxes: words.flatMap((word) => word.boxes) });
    else labels.keep.push(...words.flatMap((word) => labelKeptWord(word.text, word.boxes[0])));
  }
  return labels;
}

async function renderLayouts([
  layoutsDirectory,
  outputDirectory,
  ...fontPaths
]: string[]): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? '/usr/bin/chromium',
  });
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2 });
  const valueStyles = await Promise.all(fontPaths.map(createHandwritingStyle));
  for (const [index, fileName] of (await readdir(layoutsDirectory)).entries()) {
    const valueStyle = valueStyles.length > 0 ? valueStyles[index % valueStyles.length] : '';
    const html = await readFile(path.join(layoutsDirectory, fileName), 'utf8');
    const [domain] = fileName.split('-');
    const specialist = SPECIALIST_KINDS.find((kind) => kind === domain) ?? null;
    for (const capture of valueStyle ? ['photo'] : ['digital', 'photo']) {
      const isPhoto = capture === 'photo';
      await page.setContent(
        `<!doctype html><style>${BASE_STYLE}${isPhoto ? PHOTO_STYLE : ''}${valueStyle}</style>${html}`,
      );
      await page.evaluate(() => document.fonts.ready);
      const pages = [await readLabels(page)];
      const file = `${path.parse(fileName).name}-${capture}.${isPhoto ? 'jpg' : 'pdf'}`;
      const bytes = await (isPhoto
        ? page.screenshot({ type: 'jpeg', quality: 60 })
        : page.pdf({ printBackground: true }));
      await writeLabelledDocument(
        outputDirectory,
        { file, domain, capture, specialist, pages },
        bytes,
      );
    }
  }
  await browser.close();
}

void renderLayouts(process.argv.slice(2));
