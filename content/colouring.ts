const SEARCH_STEP_COUNT = 400;
/** For how many steps a node cannot return to a colour. Uneven tenures keep the search from cycling. */
const TABU_TENURES = [70, 120, 50, 160, 90, 30, 140];

interface GraphNode {
  id: string;
  colour: number;
  /** By node index, the weight of the edge to that node. */
  weights: number[];
  /** By colour, the total weight of the edges to the nodes that have it. */
  costs: number[];
  /** By colour, the first step at which the node may take it. */
  tabuUntilSteps: number[];
}

const getCost = ({ costs, colour }: GraphNode) => costs[colour] ?? 0;

/**
 * Gives each id a colour from 0 up, and minimises the total `getWeight` of the pairs that share one. `getWeight` must be
 * symmetric. The result is deterministic but not always optimal.
 *
 * Tabu search (Hertz and de Werra, 1987): take the best move, even a bad one, and forbid its reversal for a while.
 */
export function colourGraph(
  ids: string[],
  getWeight: (firstId: string, secondId: string) => number,
  colourCount: number,
): Map<string, number> {
  const nodes = ids.map((id, index): GraphNode => ({
    id,
    colour: index % colourCount,
    weights: ids.map((otherId) => (otherId === id ? 0 : getWeight(id, otherId))),
    costs: Array<number>(colourCount).fill(0),
    tabuUntilSteps: Array<number>(colourCount).fill(0),
  }));
  const getColouring = () => new Map(nodes.map(({ id, colour }) => [id, colour]));

  function updateNeighbourCosts({ colour, weights }: GraphNode, sign: 1 | -1) {
    for (const [index, { costs }] of nodes.entries()) {
      costs[colour] = (costs[colour] ?? 0) + sign * (weights[index] ?? 0);
    }
  }

  for (const node of nodes) updateNeighbourCosts(node, 1);
  let totalChange = 0;
  let best = { totalChange, colouring: getColouring() };
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const move = findBestMove(nodes, step);
    if (!move) continue;
    const { node, colour, costChange } = move;
    node.tabuUntilSteps[node.colour] = step + (TABU_TENURES[step % TABU_TENURES.length] ?? 0);
    updateNeighbourCosts(node, -1);
    node.colour = colour;
    updateNeighbourCosts(node, 1);
    totalChange += costChange;
    if (totalChange < best.totalChange) best = { totalChange, colouring: getColouring() };
  }
  return best.colouring;
}

/** Considers only nodes of above-average cost. Cheap moves of the others would keep the search in a local minimum. */
function findBestMove(nodes: GraphNode[], step: number) {
  const meanCost = nodes.reduce((sum, node) => sum + getCost(node), 0) / nodes.length;
  let best: { node: GraphNode; colour: number; costChange: number } | undefined;
  for (const node of nodes.filter((candidate) => getCost(candidate) > meanCost)) {
    for (const [colour, cost] of node.costs.entries()) {
      const isAllowed = colour !== node.colour && (node.tabuUntilSteps[colour] ?? 0) <= step;
      const costChange = cost - getCost(node);
      if (isAllowed && costChange < (best?.costChange ?? Infinity)) best = { node, colour, costChange };
    }
  }
  return best;
}
