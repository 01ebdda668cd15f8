const SEARCH_STEP_COUNT = 400;
/** For how many steps a node keeps its new colour. Uneven tenures keep the search from cycling. */
const TABU_TENURES = [7, 12, 5, 16, 9, 3, 14];

interface GraphNode {
  id: string;
  colour: number;
  /** By colour, the total weight of the edges to the nodes that have it. */
  costs: number[];
  tabuUntilStep: number;
}

/**
 * Gives each id a colour from 0 up, and minimises the total `getWeight` of the pairs that share one. `getWeight` must be
 * symmetric. The result is deterministic but not always optimal.
 *
 * Tabu search (Hertz and de Werra, 1987): take the best move, even a bad one, and forbid its reversal for a few steps.
 */
export function colourGraph(
  ids: string[],
  getWeight: (firstId: string, secondId: string) => number,
  colourCount: number,
): Map<string, number> {
  const nodes = ids.map((id, index): GraphNode => ({
    id,
    colour: index % colourCount,
    costs: Array<number>(colourCount).fill(0),
    tabuUntilStep: 0,
  }));
  const getColouring = () => new Map(nodes.map(({ id, colour }) => [id, colour]));

  function updateNeighbourCosts({ id, colour }: GraphNode, sign: 1 | -1) {
    for (const { id: otherId, costs } of nodes) {
      if (otherId !== id) costs[colour] = (costs[colour] ?? 0) + sign * getWeight(id, otherId);
    }
  }

  for (const node of nodes) updateNeighbourCosts(node, 1);
  let totalChange = 0;
  let best = { totalChange, colouring: getColouring() };
  for (let step = 0; step < SEARCH_STEP_COUNT; step++) {
    const move = findBestMove(nodes.filter(({ tabuUntilStep }) => tabuUntilStep <= step));
    if (!move) continue;
    const { node, colour, costChange } = move;
    updateNeighbourCosts(node, -1);
    node.colour = colour;
    updateNeighbourCosts(node, 1);
    node.tabuUntilStep = step + (TABU_TENURES[step % TABU_TENURES.length] ?? 0);
    totalChange += costChange;
    if (totalChange < best.totalChange) best = { totalChange, colouring: getColouring() };
  }
  return best.colouring;
}

function findBestMove(nodes: GraphNode[]) {
  let best: { node: GraphNode; colour: number; costChange: number } | undefined;
  for (const node of nodes) {
    for (let colour = 0; colour < node.costs.length; colour++) {
      const costChange = (node.costs[colour] ?? 0) - (node.costs[node.colour] ?? 0);
      if (colour !== node.colour && costChange < (best?.costChange ?? Infinity)) best = { node, colour, costChange };
    }
  }
  return best;
}
