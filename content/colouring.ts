const MAX_SEARCH_STEPS = 5_000;
/** How many steps a node keeps off the colour it left. Uneven spells keep the search from going round in circles. */
const TABU_SPELLS = [7, 12, 5, 16, 9, 3, 14];

interface Node {
  colour: number;
  neighbours: Set<Node>;
  /** By colour, how many neighbours have it. */
  clashes: number[];
  /** By colour, the step from which the node may take it again. */
  tabuUntil: number[];
}

/**
 * Gives each id a colour from 0 up, so that linked ids differ and the colours are used about equally. The same input
 * always gives the same answer. With too few colours, it is the answer with the fewest clashes that was found.
 */
export function colourEvenly(ids: string[], links: [string, string][], colourCount: number): Map<string, number> {
  const colours = Array.from({ length: colourCount }, (_, colour) => colour);
  const graph = graphOf(ids, links, colours);
  const nodes = [...graph.values()];
  removeClashes(nodes, colours);
  evenOut(nodes, colours);
  return new Map([...graph].map(([id, { colour }]) => [id, colour]));
}

function graphOf(ids: string[], links: [string, string][], colours: number[]): Map<string, Node> {
  const graph = new Map<string, Node>(
    ids.map((id, index) => [id, { colour: index % colours.length, neighbours: new Set(), clashes: [], tabuUntil: [] }]),
  );
  for (const link of links) {
    const [one, other] = link.map((id) => graph.get(id));
    if (!one || !other || one === other) continue;
    one.neighbours.add(other);
    other.neighbours.add(one);
  }
  for (const node of graph.values()) {
    node.clashes = colours.map((colour) => countWith(colour, [...node.neighbours]));
  }
  return graph;
}

/** Tabu search (Hertz and de Werra, 1987): take the best move, even a bad one, and forbid its undoing for a while. */
function removeClashes(nodes: Node[], colours: number[]) {
  const snapshot = () => nodes.map((node) => ({ node, colour: node.colour }));
  let total = nodes.reduce((sum, node) => sum + clashesOf(node), 0) / 2;
  let best = { total, colouring: snapshot() };

  for (let step = 0; step < MAX_SEARCH_STEPS && total > 0; step++) {
    const move = bestMove(nodes, colours, step);
    if (!move) continue;
    move.node.tabuUntil[move.node.colour] = step + total + (TABU_SPELLS[step % TABU_SPELLS.length] ?? 0);
    recolour(move.node, move.colour);
    total += move.change;
    if (total < best.total) best = { total, colouring: snapshot() };
  }
  for (const { node, colour } of best.colouring) recolour(node, colour);
}

function bestMove(nodes: Node[], colours: number[], step: number) {
  const moves = nodes
    .filter((node) => clashesOf(node) > 0)
    .flatMap((node) =>
      colours
        .filter((colour) => colour !== node.colour && (node.tabuUntil[colour] ?? 0) <= step)
        .map((colour) => ({ node, colour, change: clashesOf(node, colour) - clashesOf(node) })),
    );
  const leastChange = Math.min(...moves.map(({ change }) => change));
  const equallyGood = moves.filter(({ change }) => change === leastChange);
  return equallyGood[step % equallyGood.length];
}

function evenOut(nodes: Node[], colours: number[]) {
  let moved;
  do {
    moved = false;
    for (const node of nodes) {
      const peers = countWith(node.colour, nodes) - 1;
      const rarer = colours.find((colour) => clashesOf(node, colour) === 0 && countWith(colour, nodes) < peers);
      if (rarer === undefined) continue;
      recolour(node, rarer);
      moved = true;
    }
  } while (moved);
}

function recolour(node: Node, colour: number) {
  for (const neighbour of node.neighbours) {
    neighbour.clashes[node.colour] = clashesOf(neighbour, node.colour) - 1;
    neighbour.clashes[colour] = clashesOf(neighbour, colour) + 1;
  }
  node.colour = colour;
}

function clashesOf(node: Node, colour = node.colour): number {
  return node.clashes[colour] ?? 0;
}

function countWith(colour: number, nodes: Node[]): number {
  return nodes.filter((node) => node.colour === colour).length;
}
