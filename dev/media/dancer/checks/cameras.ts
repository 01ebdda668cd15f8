import { MathUtils } from 'three';
import type { Lesson } from '../../../../content/lesson';
import { computeClipFraming, getStage, MIN_FILL_RATIO, type Framing } from '../../drawing/framing';
import type { Dance } from '../dance';
import { createLessonScenes } from '../lesson/scenes';
import type { View } from '../performance';
import { createShotFactory } from '../shots';
import { getAngleView, getLineOfSight, isFromBehind } from '../views';
import { reportIf, sampleKeyframes } from './samples';

const MIN_ANGLE_DIFFERENCE_DEGREES = 30;
const MIN_MAGNIFICATION = 1.4;

/** Reports a clip that the dancer does not fill, and a second angle that shows the same as the first. */
export function findCameraProblems(dance: Dance): string[] {
  const { entry, view, scenery } = dance;
  if (entry.lesson) return findFillProblems(computeLessonFraming(dance, entry.lesson), 'a view of the lesson');
  const keys = sampleKeyframes(dance, ['arrival', 'passing']);
  const frameKeys = (camera: View) => computeClipFraming(keys.map(createShotFactory(entry, camera)), scenery);
  const framing = frameKeys(view);
  if (!entry.movement.alternateView) return findFillProblems(framing, 'view');

  const alternateView = getAngleView(entry, 'alternate');
  const alternateFraming = frameKeys(alternateView);
  const magnification =
    getStage(alternateView, alternateFraming).camera.pixelsPerMetre / getStage(view, framing).camera.pixelsPerMetre;
  const degrees = getViewDifference(view, alternateView);
  return [
    ...findFillProblems(framing, 'view'),
    ...findFillProblems(alternateFraming, 'alternateView'),
    ...reportIf(
      degrees < MIN_ANGLE_DIFFERENCE_DEGREES && magnification < MIN_MAGNIFICATION,
      `alternateView is ${Math.round(degrees)}° from the line of view and ${magnification.toFixed(1)} times as close: ` +
        `choose one that is ${MIN_ANGLE_DIFFERENCE_DEGREES}° away or ${MIN_MAGNIFICATION} times as close`,
    ),
  ];
}

function computeLessonFraming(dance: Dance, lesson: Lesson): Framing {
  const { counts, keys } = dance.entry.movement;
  const { explanation, practice } = createLessonScenes(dance, lesson);
  const keyShots = keys.map(({ count }) => practice(count / counts));
  return computeClipFraming(
    [...keyShots, ...explanation.flatMap(({ scene }) => [0, 0.5, 1].map(scene))],
    dance.scenery,
  );
}

/** In degrees. Opposite cameras see the same silhouette, so they differ only if one of them is behind her. */
function getViewDifference(view: View, other: View): number {
  const degrees = MathUtils.radToDeg(getLineOfSight(view).angleTo(getLineOfSight(other)));
  return isFromBehind(other) ? degrees : Math.min(degrees, 180 - degrees);
}

function findFillProblems({ fillRatio }: Framing, field: string): string[] {
  return reportIf(
    fillRatio < MIN_FILL_RATIO,
    `from ${field} her movement fills ${Math.floor(fillRatio * 100)}% of the frame (at least ${MIN_FILL_RATIO * 100}%): ` +
      'choose a yaw or a lower pitch from which the chair or bed takes less room',
  );
}
