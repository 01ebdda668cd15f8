import { describe, expect, it } from 'vitest';
import { computeCourseTotals } from '../../src/domain/goals/courseTotals';
import { createBalletCatalogue } from '../support/balletPath';
import { createCatalogue, createLog } from '../support/builders';

describe('computeCourseTotals', () => {
  const logs = [
    createLog({ enrollmentId: 'current', exerciseIds: ['plie-lesson'], advanced: true }),
    createLog({ enrollmentId: 'current', exerciseIds: ['plie-lesson'] }),
    createLog({ enrollmentId: 'current', exerciseIds: ['tendu-lesson'], durationSec: 20, completed: false }),
    createLog({ enrollmentId: 'earlier', exerciseIds: ['tendu-lesson'] }),
  ];
  const totals = computeCourseTotals(logs, 'current', createCatalogue(createBalletCatalogue()));

  it('counts the enrollment’s completed classes, including a repeated day', () => {
    expect(totals.classCount).toBe(2);
  });

  it('includes the time of a class that fell short', () => {
    expect(totals.durationSec).toBe(620);
  });

  it('counts each lesson that was done in the enrollment once', () => {
    expect(totals.stepCount).toBe(1);
  });

  it('does not count a step that was only used in a drill', () => {
    const published = createBalletCatalogue();
    published.exercises.find(({ id }) => id === 'step-1').termIds = ['tendu'];
    const drillLog = createLog({ enrollmentId: 'current', exerciseIds: ['step-1'] });
    expect(computeCourseTotals([drillLog], 'current', createCatalogue(published)).stepCount).toBe(0);
  });
});
