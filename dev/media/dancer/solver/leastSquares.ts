import { add, read, type Angles } from '../body/joints';

/** Something that should be zero, how much of it is tolerable, and how each joint changes it. */
export interface Residual {
  error: number;
  tolerance: number;
  gradient: number[];
}

const LONGEST_STEP = 0.35;
const SETTLED_STEP = 0.002;
/** A good step along a curved constraint first leaves it a little, and the next one comes back. */
const TOLERATED_SETBACK = 4;

/**
 * The angles nearest to `target` that meet the demands, where a joint with more `compliance` strays more readily.
 * Gauss-Newton, solved for the demands' multipliers because there are fewer demands than joints.
 */
export function solveAngles(
  target: Angles,
  compliance: number[],
  getDemands: (angles: Angles) => Residual[],
  rounds: number,
): Angles {
  const evaluateAngles = (angles: Angles) => {
    const demands = getDemands(angles);
    const deviations = angles.map((angle, joint) => angle - read(target, joint));
    const demandCost = demands.reduce((sum, { error, tolerance }) => sum + (error / tolerance) ** 2, 0);
    const jointCost = deviations.reduce(
      (sum, amount, joint) => sum + (amount && amount / read(compliance, joint)) ** 2,
      0,
    );
    return { angles, demands, deviations, cost: demandCost + jointCost };
  };

  let best = evaluateAngles(target);
  let step = computeStep(best.demands, best.deviations, compliance);
  let stride = LONGEST_STEP;
  for (let round = 0; round < rounds; round++) {
    const size = Math.max(...step.map(Math.abs));
    const scale = Math.min(1, stride / size);
    const angles = best.angles.map((angle, joint) => angle + scale * read(step, joint));
    if (size * scale < SETTLED_STEP) return angles;
    const trial = evaluateAngles(angles);
    const isBetter = trial.cost < best.cost * TOLERATED_SETBACK;
    stride = trial.cost < best.cost ? Math.min(LONGEST_STEP, stride * 1.5) : (size * scale) / 2;
    if (!isBetter) continue;
    best = trial;
    step = computeStep(best.demands, best.deviations, compliance);
  }
  return best.angles;
}

function computeStep(demands: Residual[], deviations: number[], compliance: number[]): number[] {
  const matrix = demands.map(({ gradient, tolerance }, index) => {
    const row = demands.slice(0, index + 1).map((other) => computeWeightedDot(gradient, other.gradient, compliance));
    add(row, index, tolerance ** 2);
    return row;
  });
  const multipliers = solveSymmetric(
    matrix,
    demands.map(({ gradient, error }) => dot(gradient, deviations) - error),
  );
  const step = deviations.map((amount) => -amount);
  demands.forEach(({ gradient }, index) => {
    const multiplier = read(multipliers, index);
    for (let joint = 0; joint < step.length; joint++) {
      const slope = gradient[joint] ?? 0;
      if (slope !== 0) add(step, joint, multiplier * slope * read(compliance, joint) ** 2);
    }
  });
  return step;
}

/** The dot product of `a` and `b` after both are scaled by `weights`. Most elements of `a` are zero. */
function computeWeightedDot(a: number[], b: number[], weights: number[]): number {
  let sum = 0;
  for (let index = 0; index < a.length; index++) {
    const value = a[index] ?? 0;
    if (value === 0) continue;
    const weight = weights[index] ?? 0;
    sum += value * (b[index] ?? 0) * weight * weight;
  }
  return sum;
}

/** Cholesky's method, in place, on the lower triangle of a positive definite matrix. */
function solveSymmetric(lower: number[][], values: number[]): number[] {
  lower.forEach((row, i) => {
    lower.slice(0, i).forEach((above, j) => (row[j] = (read(row, j) - dot(row, above, j)) / read(above, j)));
    row[i] = Math.sqrt(read(row, i) - dot(row, row, i));
    values[i] = (read(values, i) - dot(row, values, i)) / read(row, i);
  });
  for (const [i, row] of [...lower.entries()].reverse()) {
    values[i] = read(values, i) / read(row, i);
    for (let j = 0; j < i; j++) add(values, j, -read(row, j) * read(values, i));
  }
  return values;
}

function dot(a: number[], b: number[], length = b.length): number {
  let sum = 0;
  for (let index = 0; index < length; index++) sum += (a[index] ?? 0) * (b[index] ?? 0);
  return sum;
}
