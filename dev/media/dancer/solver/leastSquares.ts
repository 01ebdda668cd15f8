import { add, read, type Angles } from '../body/joints';

/** A constraint's `error`, its standard deviation, and its derivative by each joint. */
export interface Residual {
  error: number;
  tolerance: number;
  gradient: number[];
}

const MAX_STEP = 0.35;
const CONVERGED_STEP = 0.002;
/** A good step along a curved constraint first leaves it a little, and the next one comes back. */
const MAX_COST_RATIO = 4;

/**
 * The angles nearest to `target` that minimize the residuals, where a joint with more `compliance` deviates more.
 * Gauss-Newton, solved for the residuals' multipliers because there are fewer residuals than joints.
 */
export function solveAngles(
  target: Angles,
  compliance: number[],
  getResiduals: (angles: Angles) => Residual[],
  maxIterations: number,
): Angles {
  let best = evaluateAngles(target, target, compliance, getResiduals(target));
  let step = computeStep(best.residuals, best.deviations, compliance);
  let trustRadius = MAX_STEP;
  for (let iteration = 0; iteration < maxIterations; iteration++) {
    const size = Math.max(...step.map(Math.abs));
    const scale = Math.min(1, trustRadius / size);
    const angles = best.angles.map((angle, joint) => angle + scale * read(step, joint));
    if (size * scale < CONVERGED_STEP) return angles;
    const trial = evaluateAngles(angles, target, compliance, getResiduals(angles));
    const isAccepted = trial.cost < best.cost * MAX_COST_RATIO;
    trustRadius = trial.cost < best.cost ? Math.min(MAX_STEP, trustRadius * 1.5) : (size * scale) / 2;
    if (!isAccepted) continue;
    best = trial;
    step = computeStep(best.residuals, best.deviations, compliance);
  }
  return best.angles;
}

function evaluateAngles(angles: Angles, target: Angles, compliance: number[], residuals: Residual[]) {
  const deviations = [...angles];
  let cost = 0;
  for (const { error, tolerance } of residuals) cost += (error / tolerance) ** 2;
  for (let joint = 0; joint < angles.length; joint++) {
    const deviation = (angles[joint] ?? 0) - (target[joint] ?? 0);
    deviations[joint] = deviation;
    if (deviation !== 0) cost += (deviation / read(compliance, joint)) ** 2;
  }
  return { angles, residuals, deviations, cost };
}

function computeStep(residuals: Residual[], deviations: number[], compliance: number[]): number[] {
  const matrix = residuals.map(({ gradient, tolerance }, index) => {
    const row = residuals.slice(0, index + 1).map((other) => computeWeightedDot(gradient, other.gradient, compliance));
    add(row, index, tolerance ** 2);
    return row;
  });
  const multipliers = solveSymmetric(
    matrix,
    residuals.map(({ gradient, error }) => dot(gradient, deviations) - error),
  );
  const step = deviations.map((amount) => -amount);
  residuals.forEach(({ gradient }, index) => {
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
