import { listVariants } from '../../../../content/easierVariant';
import type { ExerciseEntry } from '../../../../content/entry';
import type { Lesson } from '../../../../content/lesson';
import type { Language } from '../../../../src/domain/language';
import { computeClipFraming, sampleShots } from '../../drawing/framing';
import { isChoreography } from '../checks/choreography';
import { solveDance, type Dance } from '../dance';
import { createLessonScenes } from '../lesson/scenes';
import { createPerformance } from '../perform';
import type { CameraAngle, Shot, View } from '../performance';
import { createShotFactory } from '../shots';
import { getAngleView } from '../views';
import { createClipCell, createCroppedCells, type Cell } from './cells';
import { listMoments, rankDistinctMoments, thinPassingMoments, type Moment } from './moments';
import { SHEET_WIDTH, sumSizes, type Block } from './sheet';

export interface SheetOptions {
  zoom: number;
  language: Language;
  /** Whether a combination or dance shows every key that she passes through, instead of a sample. */
  showsPassingKeys: boolean;
}

const TEXT_SEPARATOR = ' • ';
/** With fewer, the second camera also shows the passing keys. */
const MIN_DISTINCT_STOPS = 3;

/** The words and pictures of both variants of `entry`. */
export function createExerciseBlocks(entry: ExerciseEntry, options: SheetOptions): Block[] {
  return listVariants(entry).flatMap((variant) => {
    const dance = solveDance(variant);
    const heading = { caption: formatHeading(dance, options.language), isHeading: true, cells: [] };
    if (variant.lesson) return [heading, ...createLessonBlocks(dance, variant.lesson, options)];
    const mainBlocks = isChoreography(variant) ? createCallBlocks(dance, options) : createDrillBlocks(dance, options);
    return [heading, ...mainBlocks, ...createAlternateBlocks(dance, options)];
  });
}

function formatHeading({ entry, timeline }: Dance, language: Language): string {
  const { id, title, level, kind = 'drill', music, movement, position, cautions, easier, standard } = entry;
  const identity = standard
    ? [`EASIER: ${easier[language]}`]
    : [title[language], id, `${level} ${kind}`, `${music.style} ${music.bpm}`, `${timeline.durationSec} s`];
  const counts = `${movement.counts} counts × ${movement.repeats}${movement.twoSided ? ' × 2 sides' : ''}`;
  return [...identity, counts, position, `cautions: ${cautions.join(', ') || 'none'}`].join(' · ');
}

function formatView({ yaw, closeUp }: View): string {
  return closeUp ? `${closeUp}, yaw ${yaw}` : `yaw ${yaw}`;
}

function createCells({ entry, scenery }: Dance, moments: Moment[], angle: CameraAngle, zoom: number): Cell[] {
  const createShot = createShotFactory(entry, getAngleView(entry, angle));
  const shots = moments.map(({ label, instant }) => ({ label, shot: createShot(instant) }));
  return createCroppedCells(shots, scenery, zoom);
}

function listKeyMoments(dance: Dance): Moment[] {
  return listMoments(dance).filter(({ kind }) => kind !== 'midpoint');
}

function countRows(cells: Cell[]): number {
  return Math.ceil(sumSizes(cells, 'width') / SHEET_WIDTH);
}

function createDrillBlocks(dance: Dance, { zoom, language }: SheetOptions): Block[] {
  const { setup, cues } = dance.entry;
  const keyCells = createCells(dance, listKeyMoments(dance), 'main', zoom);
  const allCells = createCells(dance, listMoments(dance), 'main', zoom);
  return [
    { caption: [setup, ...cues].map((text) => text[language]).join(TEXT_SEPARATOR), cells: [] },
    {
      caption: `Main: ${formatView(dance.view)}`,
      cells: countRows(allCells) > countRows(keyCells) ? keyCells : allCells,
    },
  ];
}

/** One block for each cue, with the keys of the phrase that it calls. */
function createCallBlocks(dance: Dance, { zoom, language, showsPassingKeys }: SheetOptions): Block[] {
  const { setup, cues } = dance.entry;
  const moments = showsPassingKeys ? listKeyMoments(dance) : thinPassingMoments(listKeyMoments(dance));
  const cells = createCells(dance, moments, 'main', zoom);
  const getCueIndex = ({ count }: Moment) =>
    Math.max(
      0,
      cues.findLastIndex((cue) => (cue.count ?? 0) < count),
    );
  const cueIndices = moments.map(getCueIndex);
  return [
    { caption: `${setup[language]} (Main: ${formatView(dance.view)})`, cells: [] },
    ...cues.map((cue, cueIndex) => ({
      caption: `${cue.count}: ${cue[language]}`,
      cells: cells.filter((_, index) => cueIndices[index] === cueIndex),
    })),
  ];
}

/** The distinct poses from the second camera: as many of the most dissimilar as fit one row. */
function createAlternateBlocks(dance: Dance, { zoom }: SheetOptions): Block[] {
  if (!dance.entry.movement.alternateView) return [];
  const keys = listKeyMoments(dance);
  const stops = rankDistinctMoments(keys.filter(({ kind }) => kind === 'stop'));
  const ranked = stops.length >= MIN_DISTINCT_STOPS ? stops : rankDistinctMoments(keys);
  const rankedCells = createCells(dance, ranked, 'alternate', zoom);
  const fittingCells = rankedCells.filter((_, rank) => rank === 0 || countRows(rankedCells.slice(0, rank + 1)) === 1);
  const cells = keys.flatMap((moment) => fittingCells[ranked.indexOf(moment)] ?? []);
  return [{ caption: `Second: ${formatView(getAngleView(dance.entry, 'alternate'))}`, cells }];
}

/** The keys of the step, and then the clip's frame at the end of each spoken line. */
function createLessonBlocks(dance: Dance, lesson: Lesson, { zoom, language }: SheetOptions): Block[] {
  const { setup, cues, movement } = dance.entry;
  const framing = computeClipFraming(sampleShots(createPerformance(dance.entry)), dance.scenery);
  const createCell = (label: string, shot: Shot) => createClipCell({ label, shot }, framing, zoom);
  const { explanation, practice } = createLessonScenes(dance, lesson);
  const posterProgress = movement.poster / movement.counts;

  const segmentBlocks = explanation.map(({ segment: { kind, say, fromSec, toCount }, scene }): Block => {
    const time = `${Math.round(fromSec)} s`;
    if (kind === 'invitation') {
      const caption = [say, ...cues].map((text) => text[language]).join(TEXT_SEPARATOR);
      return { caption, cells: [createCell(`${time}: practice`, practice(posterProgress))] };
    }
    const label = kind === 'hold' ? `${time}: hold at ${toCount}` : `${time}: ${kind}`;
    return { caption: say[language], cells: [createCell(label, scene(kind === 'watch' ? posterProgress : 1))] };
  });
  return [
    { caption: setup[language], cells: createCells(dance, listKeyMoments(dance), 'main', zoom) },
    ...segmentBlocks,
  ];
}
