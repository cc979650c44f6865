import { toGraph, type Draft } from './draft';

/** `no` bans going from one way to the other. `only` bans going anywhere else. */
export interface TurnRestriction {
  kind: 'no' | 'only';
  from: number;
  via: { node: number } | { ways: number[] };
  to: number;
}

/** Arcs driven one after the other. */
type Moves = number[];

class Junctions {
  readonly arcs: Draft['arcs'];
  private readonly firstArc: Uint32Array;
  private readonly arcsByWay = new Map<number, number[]>();

  constructor(
    draft: Draft,
    private readonly nodeByRef: Map<number, number>,
    restrictions: TurnRestriction[],
  ) {
    const { graph, arcs } = toGraph(draft);
    this.arcs = arcs;
    this.firstArc = graph.firstArc;
    for (const { from } of restrictions) this.arcsByWay.set(from, []);
    arcs.forEach(({ street }, arc) => this.arcsByWay.get(street.id)?.push(arc));
  }

  exitsAfter(moves: Moves): number[] {
    const node = this.arcs[moves[moves.length - 1]].head;
    const first = this.firstArc[node];
    return Array.from({ length: this.firstArc[node + 1] - first }, (_, index) => first + index);
  }

  /** Nothing when the restriction's ways do not meet on this map. */
  bannedBy(restriction: TurnRestriction): Moves[] | undefined {
    const approaches = (this.arcsByWay.get(restriction.from) ?? []).flatMap((arc) =>
      this.approaches([arc], restriction),
    );
    if (approaches.length === 0) return undefined;
    return approaches.flatMap((moves) =>
      this.exitsAfter(moves).flatMap((exit) =>
        this.isNamedTurn(moves, exit, restriction) === (restriction.kind === 'no')
          ? [[...moves, exit]]
          : this.midBlockUTurns(exit),
      ),
    );
  }

  private turnsBack(arc: number, exit: number): boolean {
    const [before, after] = [this.arcs[arc], this.arcs[exit]];
    return after.head === before.tail && after.street === before.street;
  }

  private isNamedTurn(moves: Moves, exit: number, { from, to }: TurnRestriction): boolean {
    if (this.arcs[exit].street.id !== to) return false;
    return from !== to || moves.length > 1 || this.turnsBack(moves[0], exit);
  }

  /** The ways of continuing these moves up to the restricted turn. */
  private approaches(moves: Moves, restriction: TurnRestriction): Moves[] {
    const { via } = restriction;
    const last = moves[moves.length - 1];
    const exits = this.exitsAfter(moves);
    const isAtTurn = exits.some((exit) => this.isNamedTurn(moves, exit, restriction));
    if ('node' in via) {
      return isAtTurn && this.arcs[last].head === this.nodeByRef.get(via.node) ? [moves] : [];
    }
    if (isAtTurn && moves.length > 1) return [moves];
    return exits
      .filter((exit) => via.ways.includes(this.arcs[exit].street.id))
      .filter((exit) => !this.turnsBack(last, exit) && !moves.includes(exit))
      .flatMap((exit) => this.approaches([...moves, exit], restriction));
  }

  /** Without these bans, a route would dodge a restriction by turning round at the next bend. */
  private midBlockUTurns(first: number): Moves[] {
    const banned: Moves[] = [];
    let arc = first;
    do {
      const exits = this.exitsAfter([arc]);
      const back = exits.findIndex((exit) => this.turnsBack(arc, exit));
      if (exits.length !== 2 || back < 0) break;
      banned.push([arc, exits[back]]);
      arc = exits[1 - back];
    } while (!banned.some(([passed]) => passed === arc));
    return banned;
  }
}

/**
 * Builds restrictions into the graph, so that a search need not know of them. Moves that begin a
 * banned sequence lead to a copy of their junction, which lacks the exit that would complete it.
 */
export function restrictTurns(
  draft: Draft,
  nodeByRef: Map<number, number>,
  restrictions: TurnRestriction[],
): Draft & { applied: number } {
  const junctions = new Junctions(draft, nodeByRef, restrictions);
  const bans = restrictions.map((restriction) => junctions.bannedBy(restriction));
  const sequences = bans.flatMap((moves) => moves ?? []);
  const banned = new Set(sequences.map(String));

  const points = [...draft.points];
  const copies = new Map<string, { moves: Moves; node: number }>();
  for (const sequence of sequences) {
    for (let length = 1; length < sequence.length; length++) {
      const moves = sequence.slice(0, length);
      if (copies.has(String(moves))) continue;
      const node = points.push(points[junctions.arcs[moves[length - 1]].head]) - 1;
      copies.set(String(moves), { moves, node });
    }
  }

  const arcs = junctions.arcs.map((arc, index) => {
    const copy = copies.get(String(index));
    return copy ? { ...arc, head: copy.node } : arc;
  });
  for (const { moves, node } of copies.values()) {
    for (const exit of junctions.exitsAfter(moves)) {
      const endings = [...moves, exit].map((_, start, all) => String(all.slice(start)));
      if (endings.some((ending) => banned.has(ending))) continue;
      const copy = endings.map((ending) => copies.get(ending)).find(Boolean);
      const arc = junctions.arcs[exit];
      arcs.push({ ...arc, tail: node, head: copy?.node ?? arc.head });
    }
  }
  return { points, arcs, applied: bans.filter(Boolean).length };
}
