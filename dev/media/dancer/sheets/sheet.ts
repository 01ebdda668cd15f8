import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';
import { computeFraming, type Framing } from '../../drawing/framing';
import { drawShot } from '../../drawing/painter';
import type { Strip } from './strips';

const SHEET_SIDE = 1600;
const LINE_HEIGHT = 19;
const INDENT = 6;
const PIXELS_PER_METRE = 140;
/** Past this many rows at the usual size, a strip shows only its keys. */
const MOST_ROWS = 2;
const MARGINS = { left: 0.04, right: 0.04, top: 0.07, bottom: 0.04 };
const FONT = 'Sheet';

GlobalFonts.registerFromPath(
  fileURLToPath(new URL('../../../../assets/fonts/Manrope-Bold.ttf', import.meta.url)),
  FONT,
);

/** Draws the strips one under another, on as many sheets as they need. */
export function drawSheets(strips: Strip[], zoom: number): Canvas[] {
  const pages: Canvas[][] = [];
  for (const drawn of strips.flatMap((strip) => drawStrip(strip, zoom))) {
    const page = pages.at(-1);
    if (page && getPartHeight([...page, drawn]) <= SHEET_SIDE) page.push(drawn);
    else pages.push([drawn]);
  }
  return pages.map((page) => {
    const sheet = createCanvas(SHEET_SIDE, getPartHeight(page));
    page.forEach((strip, index) => sheet.getContext('2d').drawImage(strip, 0, getPartHeight(page.slice(0, index))));
    return sheet;
  });
}

function getPartHeight(strips: Canvas[]): number {
  return strips.reduce((sum, { height }) => sum + height, 0);
}

/** A framing just large enough for all of a strip's pictures at the sheet's scale. */
function cellOf({ pictures, scenery }: Strip, zoom: number) {
  const shots = pictures.map(({ shot }) => shot);
  const framed = (width: number, height: number) =>
    computeFraming(shots, { width, height, scenery, margins: MARGINS, metresHigh: 0 });
  const pixelsFor = (width: number, height: number) =>
    Math.ceil((PIXELS_PER_METRE * zoom) / (framed(width, height).stages[0]?.camera.pixelsPerMetre ?? 1));
  return framed(Math.min(SHEET_SIDE, pixelsFor(1, SHEET_SIDE)), pixelsFor(SHEET_SIDE, 1));
}

/** A strip too tall for one sheet comes in several pieces. */
function drawStrip(strip: Strip, zoom: number): Canvas[] {
  const cell = cellOf(strip, zoom);
  const columns = Math.floor(SHEET_SIDE / cell.width);
  const hasRoom = strip.pictures.length <= columns * MOST_ROWS * zoom ** 2;
  const pictures = strip.pictures.filter(({ isBetween }) => hasRoom || !isBetween);
  const perPiece = columns * Math.floor((SHEET_SIDE - textHeightOf(strip)) / cell.height);
  return Array.from({ length: Math.ceil(pictures.length / perPiece) }, (_, piece) =>
    drawPiece({ ...strip, pictures: pictures.slice(piece * perPiece, (piece + 1) * perPiece) }, cell, columns),
  );
}

function textHeightOf({ lines }: Strip): number {
  return (1 + lines.length) * LINE_HEIGHT + INDENT;
}

function drawPiece(strip: Strip, cell: Framing, columns: number): Canvas {
  const { pictures } = strip;
  const lines = [strip.heading, ...strip.lines];
  const top = textHeightOf(strip);
  const canvas = createCanvas(SHEET_SIDE, top + Math.ceil(pictures.length / columns) * cell.height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.font = `15px ${FONT}`;
  lines.forEach((line, index) => {
    context.fillStyle = index === 0 ? 'darkred' : 'black';
    context.fillText(line, INDENT, (index + 1) * LINE_HEIGHT, SHEET_SIDE - 2 * INDENT);
  });
  pictures.forEach(({ shot, label, isBetween }, index) => {
    const [x, y] = [(index % columns) * cell.width, top + Math.floor(index / columns) * cell.height];
    context.drawImage(drawShot(shot, cell), x, y);
    context.fillStyle = isBetween ? 'dimgray' : 'darkblue';
    context.fillText(label, x + INDENT, y + LINE_HEIGHT - INDENT / 2);
  });
  return canvas;
}
