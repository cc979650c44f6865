import type { RunArrays } from '../../../functions/src/travel/transit/pack';
import type { Line, Run, Timetable } from '../timetable';
import type { Catalog } from './catalog';
import { column, starts } from './tables';

function canFollow(run: Run, next: Run): boolean {
  const { departure } = next.calls[0];
  return departure >= run.calls.at(-1)!.arrival && departure > run.calls[0].departure;
}

/** Puts each run straight after the one that it continues. */
function chain(runs: Run[]): { run: Run; next?: Run }[] {
  const heads = new Set(runs);
  const successors = new Map<Run, Run>();
  for (const run of runs) {
    const next = run.continuesAs;
    if (next && heads.has(next) && canFollow(run, next)) {
      successors.set(run, next);
      heads.delete(next);
    }
  }
  const chained = [];
  for (const head of heads) {
    for (let run: Run | undefined = head; run; run = successors.get(run)) {
      chained.push({ run, next: successors.get(run) });
    }
  }
  return chained;
}

function checkOrder({ id, calls }: Run): void {
  const inOrder = calls.every(
    ({ arrival, departure }, index) =>
      departure >= arrival && arrival >= (calls[index - 1]?.departure ?? 0),
  );
  if (!inOrder) throw new Error(`The times of run ${JSON.stringify(id)} go backwards`);
}

export function packRuns(
  timetable: Timetable,
  catalog: Catalog,
): { runIds: string[]; arrays: RunArrays } {
  const kindOf = (run: Run): Line['kind'] => timetable.lines[catalog.line(run.lineId)].kind;
  const chained = (['rail', 'bus'] as const).flatMap((kind) =>
    chain(timetable.runs.filter((run) => run.calls.length > 1 && kindOf(run) === kind)),
  );
  const runs = chained.map(({ run }) => run);
  runs.forEach(checkOrder);
  const calls = runs.flatMap((run) => run.calls);

  const nodes = chained.flatMap(({ run, next }) => {
    const kind = kindOf(run);
    return run.calls.map(({ stopId, only }, index) => {
      const following = run.calls[index + 1] ?? next?.calls.find((call) => call.stopId !== stopId);
      return catalog.nodes.of({ kind, stopId, only, nextStopId: following?.stopId });
    });
  });

  return {
    runIds: runs.map((run) => run.id),
    arrays: {
      runFirstCall: starts(runs.map((run) => run.calls)),
      runLine: column(runs, (run) => catalog.line(run.lineId)),
      runService: column(runs, (run) => catalog.services.of(run.service)),
      runDataset: column(runs, (run) => catalog.datasets.of(run.dataset)),
      runExpress: column(runs, (run) => (run.express ? 1 : 0)),
      runContinues: column(runs, (run, index) => (chained[index - 1]?.next === run ? 1 : 0)),
      callNode: column(nodes),
      callArrival: column(calls, (call) => call.arrival),
      callDeparture: column(calls, (call) => call.departure),
      callSequence: column(
        runs.flatMap((run) => run.calls.map((call, index) => call.sequence ?? index + 1)),
      ),
    },
  };
}
