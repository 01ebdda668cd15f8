import { expect, test } from 'vitest';
import { at, leg, lie, stand } from '../../content/poses';
import { toWorldDirection, Z } from '../../dev/media/dancer/body/geometry';
import { createPerformance } from '../../dev/media/dancer/perform';
import { getViewRotation } from '../../dev/media/drawing/camera';
import { createEntry } from '../support/entries';

const { first, second } = stand;

function getPoster(key, angle) {
  return createPerformance(createEntry({ repeats: 1, alternateView: 'back', keys: [at(0, first), key] }), angle).poster;
}

test('from behind, the right leg is her own right', () => {
  const { legs } = getPoster(at(2, { ...first, rightLeg: leg.retire() }), 'alternate').skeleton;
  expect(legs.right.foot.position.y).toBeGreaterThan(0.3);
});

test.each(['main', 'alternate'])('a step to the right goes to the right of the %s picture', (angle) => {
  const { skeleton, view } = getPoster(at(2, second, { steps: ['rightLeg'] }), angle);
  expect(skeleton.pelvis.position.clone().applyMatrix4(getViewRotation(view)).x).toBeGreaterThan(0.1);
});

test.each(['main', 'alternate'])('a quarter turn to the right faces the right of the %s picture', (angle) => {
  const { skeleton, view } = getPoster(at(2, first, { turn: 90 }), angle);
  expect(toWorldDirection(skeleton.pelvis, Z).applyMatrix4(getViewRotation(view)).x).toBeCloseTo(1);
});

test('from behind her head, a lying dancer opens the right leg to the right of the picture', () => {
  const keys = [at(0, lie.onBack), at(2, { ...lie.onBack, rightLeg: leg.extended('side', 40) })];
  const { skeleton, view } = createPerformance(createEntry({ view: 'back', keys }, { position: 'lying' })).poster;
  expect(skeleton.legs.right.foot.position.clone().applyMatrix4(getViewRotation(view)).x).toBeGreaterThan(0.4);
});

test('a bare close-up keeps the yaw of the main view', () => {
  const { view } = createPerformance(createEntry({ view: { yaw: 25 }, alternateView: 'feet' }), 'alternate').poster;
  expect(view).toMatchObject({ yaw: 25, closeUp: 'feet' });
});
