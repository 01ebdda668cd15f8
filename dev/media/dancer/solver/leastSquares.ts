import { add, read, type Angles } from '../body/joints';

/** Something that should be zero, how much of it is tolerable, and how each joint changes it. */
export interface Demand {
  error: number;
  tolerance: number;
  slopes: number[];
}

const LONGEST_STEP = 0.35;
const SETTLED_STEP = 0.002;
/** A good step along a curved constraint first leaves it a little, and the next one comes back. */
const TOLERATED_SETBACK = 4;

/**
 * The angles nearest to `wanted` that meet the demands, where a joint with more `give` strays more readily.
 * Gauss-Newton, solved for the demands' multipliers because there are fewer demands than joints.
 */
export function settle(
  wanted: Angles,
  give: number[],
  demandsAt: (angles: Angles) => Demand[],
  rounds: number,
): Angles {
  const trialAt = (angles: Angles) => {
    const demands = demandsAt(angles);
    const strayed = angles.map((angle, joint) => angle - read(wanted, joint));
    const strains = [
      ...demands.map(({ error, tolerance }) => error / tolerance),
      ...strayed.map((amount, joint) => amount && amount / read(give, joint)),
    ];
    return { angles, demands, strayed, cost: dot(strains, strains) };
  };

  let best = trialAt(wanted);
  let step = stepFor(best.demands, best.strayed, give);
  let stride = LONGEST_STEP;
  for (let round = 0; round < rounds; round++) {
    const size = Math.max(...step.map(Math.abs));
    const scale = Math.min(1, stride / size);
    const angles = best.angles.map((angle, joint) => angle + scale * read(step, joint));
    if (size * scale < SETTLED_STEP) return angles;
    const trial = trialAt(angles);
    const isBetter = trial.cost < best.cost * TOLERATED_SETBACK;
    stride = trial.cost < best.cost ? Math.min(LONGEST_STEP, stride * 1.5) : (size * scale) / 2;
    if (!isBetter) continue;
    best = trial;
    step = stepFor(best.demands, best.strayed, give);
  }
  return best.angles;
}

function stepFor(demands: Demand[], strayed: number[], give: number[]): number[] {
  const rows = demands.map(({ slopes }) => slopes.map((slope, joint) => slope * read(give, joint)));
  const matrix = rows.map((row, index) => rows.slice(0, index + 1).map((other) => dot(row, other)));
  matrix.forEach((row, index) => add(row, index, (demands[index]?.tolerance ?? 0) ** 2));
  const multipliers = solveSymmetric(
    matrix,
    demands.map(({ slopes, error }) => dot(slopes, strayed) - error),
  );
  return strayed.map((amount, joint) => {
    const pull = rows.reduce((sum, row, index) => sum + read(row, joint) * read(multipliers, index), 0);
    return pull * read(give, joint) - amount;
  });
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
