import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts, type Canvas } from '@napi-rs/canvas';
import type { Size } from '../../drawing/raster/pixels';
import type { Cell } from './cells';

/** Pictures under a caption. Blocks flow from left to right, and one without cells is a paragraph of its own. */
export interface Block {
  caption: string;
  isHeading?: boolean;
  cells: Cell[];
}

/** In pixels. */
export const SHEET_WIDTH = 1500;
const MAX_SHEET_HEIGHT = 1560;
const MIN_CAPTION_WIDTH = 170;
const BLOCK_GAP = 8;
const LINE_HEIGHT = 18;
const TEXT_INSET = 4;
const LABEL_HALO_WIDTH = 3;
const FONT_FAMILY = 'Sheet';
const FONT = `15px ${FONT_FAMILY}`;

GlobalFonts.registerFromPath(
  fileURLToPath(new URL('../../../../assets/fonts/Manrope-Bold.ttf', import.meta.url)),
  FONT_FAMILY,
);

/** Lays out `blocks` on as many sheets as they need. */
export function drawSheets(blocks: Block[]): Canvas[] {
  const rows = layOutRows(blocks).map((row) => joinCanvases(row, 'width', BLOCK_GAP));
  const sheets: Canvas[] = [];
  while (rows.length > 0) {
    const rowCount = Math.max(1, countFitting(rows, 'height', MAX_SHEET_HEIGHT));
    sheets.push(joinCanvases(rows.splice(0, rowCount), 'height', 0));
  }
  return sheets;
}

type Dimension = 'width' | 'height';

export function sumSizes(items: Size[], dimension: Dimension, gap = 0): number {
  return items.reduce((sum, item) => sum + item[dimension] + gap, -gap);
}

/** How many of `items`, from the first, fit into `capacity`. */
function countFitting(items: Size[], dimension: Dimension, capacity: number): number {
  return items.filter((_, index) => sumSizes(items.slice(0, index + 1), dimension) <= capacity).length;
}

/** A block that overflows its row continues on the next one, without its caption. */
function layOutRows(blocks: Block[]): Canvas[][] {
  const rows: Canvas[][] = [];
  const queue = [...blocks];
  let freeWidth = 0;
  for (let block = queue.shift(); block; block = queue.shift()) {
    const { cells } = block;
    if (freeWidth < Math.max(MIN_CAPTION_WIDTH, cells[0]?.width ?? SHEET_WIDTH)) {
      rows.push([]);
      freeWidth = SHEET_WIDTH;
    }
    const cellCount = Math.max(1, countFitting(cells, 'width', freeWidth));
    const canvas = drawBlock({ ...block, cells: cells.slice(0, cellCount) });
    rows.at(-1)?.push(canvas);
    freeWidth -= canvas.width + BLOCK_GAP;
    if (cellCount < cells.length) queue.unshift({ caption: '', cells: cells.slice(cellCount) });
  }
  return rows;
}

/** Places `canvases` side by side with their bottoms aligned, or one under another. */
function joinCanvases(canvases: Canvas[], dimension: Dimension, gap: number): Canvas {
  const getExtent = (measured: Dimension) =>
    measured === dimension ? sumSizes(canvases, dimension, gap) : Math.max(...canvases.map((item) => item[measured]));
  const context = createTextContext(getExtent('width'), getExtent('height'));
  let offset = 0;
  for (const canvas of canvases) {
    if (dimension === 'width') context.drawImage(canvas, offset, context.canvas.height - canvas.height);
    else context.drawImage(canvas, 0, offset);
    offset += canvas[dimension] + gap;
  }
  return context.canvas;
}

function drawBlock({ caption, isHeading, cells }: Block): Canvas {
  const width = cells.length > 0 ? Math.max(sumSizes(cells, 'width'), caption ? MIN_CAPTION_WIDTH : 0) : SHEET_WIDTH;
  const lines = wrapText(caption, width - 2 * TEXT_INSET);
  const top = lines.length * LINE_HEIGHT + TEXT_INSET;
  const context = createTextContext(width, top + Math.max(0, ...cells.map(({ height }) => height)));
  context.fillStyle = isHeading ? 'darkred' : 'black';
  lines.forEach((line, index) => context.fillText(line, TEXT_INSET, (index + 1) * LINE_HEIGHT - 2));
  let left = 0;
  context.fillStyle = 'darkblue';
  context.strokeStyle = 'white';
  context.lineWidth = LABEL_HALO_WIDTH;
  for (const cell of cells) {
    context.drawImage(cell.draw(), left, top);
    const label = [cell.label, left + 2, top + LINE_HEIGHT - TEXT_INSET, cell.width - TEXT_INSET] as const;
    context.strokeText(...label);
    context.fillText(...label);
    left += cell.width;
  }
  return context.canvas;
}

function createTextContext(width: number, height: number) {
  const context = createCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.font = FONT;
  return context;
}

function wrapText(text: string, maxWidth: number): string[] {
  const context = createTextContext(1, 1);
  const lines: string[] = [];
  for (const word of text.split(' ').filter(Boolean)) {
    const extended = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && context.measureText(extended).width <= maxWidth) lines[lines.length - 1] = extended;
    else lines.push(word);
  }
  return lines;
}
