import { isDeepStrictEqual } from 'node:util';
import { crowMinutes, type Roads, type Spot, type Trip } from './roads';
import { clockIn, DAY, dayNumber, HOUR, instantOn, MINUTE } from './zones';

type Stage = 'prep' | 'leave5' | 'leave';
export const STEPS = ['idle', 'preparing', 'moving', 'arrived'] as const;
/** The step that makes each alert needless. */
const PASSED_AT = { prep: 1, leave5: 2, leave: 2 };
export const LONGEST_SLEEP = 48 * HOUR;

/** One date of an appointment. */
export interface Meeting {
  title: string;
  place: Spot;
  mode: Trip['mode'];
  start: number;
  end: number;
  prepMinutes: number;
  /** An index into STEPS. */
  step: number;
  /** Alerts that have fired, or whose time went by with nothing to say. */
  past: Partial<Record<Stage, 'fired' | 'dropped'>>;
  plan?: { trip: Trip; since: number; origin: Spot; prep: number; leave: number };
}

/** An alert as its reader takes it in. */
export interface Heard {
  at: number;
  kind: string;
  facts: string;
}

interface Run {
  now: number;
  zone: string;
  canAsk: boolean;
  /** The titles that the user has just saved. */
  saved: Set<string>;
  /** The minutes on screen for a trip that the server has not answered, if the app has got that far. */
  estimateFor(meeting: Meeting): number | undefined;
}

/**
 * What a user should hear, on a phone that could hold any number of alerts. It shares no code with
 * the app: it has a flat list of dates, its own time zones, and no storage.
 */
export class Model<M extends Meeting> {
  meetings: M[] = [];
  /** Each must be heard exactly once. */
  readonly required: Heard[] = [];
  /** Each may be heard once. */
  readonly allowed: Heard[] = [];
  readonly faults: string[] = [];
  waiting: (Heard & { isOptional?: boolean; onFire?(): void })[] = [];
  overdueCount = 0;
  private readonly summarised = new Set<number>();
  private readonly firedAt = new Map<string, number>();

  constructor(
    private readonly home: Spot,
    private readonly roads: Roads,
  ) {}

  /** A phone that is off, or an app that is force-stopped, loses what comes due. */
  passTime(until: number, isDeaf: boolean) {
    for (const alert of this.waiting.filter(({ at }) => at <= until)) {
      alert.onFire?.();
      if (!isDeaf) (alert.isOptional ? this.allowed : this.required).push(alert);
    }
    this.waiting = this.waiting.filter(({ at }) => at > until);
  }

  press(meeting: M, step: number, now: number) {
    if (now >= meeting.end || step <= meeting.step) return;
    meeting.step = step;
    if (STEPS[step] === 'moving') {
      this.required.push({ at: now, kind: 'onTheWay', facts: meeting.title });
    }
  }

  appRan(run: Run) {
    const near = this.meetings
      .filter(({ start }) => start > run.now - 2 * DAY && start < run.now + LONGEST_SLEEP + 2 * DAY)
      .sort((a, b) => a.start - b.start || a.end - b.end);
    this.waiting = [];
    for (const meeting of near.filter(({ end }) => end > run.now)) {
      const before = meeting.plan;
      meeting.plan = this.plan(meeting, this.originOf(meeting, near, run.zone), run);
      this.stages(meeting, run);
      this.leavingEarlier(meeting, before, run);
    }
    this.summaries(near, run);
    this.waiting.sort((a, b) => a.at - b.at);
    this.passTime(run.now, false);
  }

  private originOf({ start }: M, others: M[], zone: string) {
    const earlier = others.filter(
      (it) =>
        it.end <= start &&
        (dayNumber(it.start, zone) === dayNumber(start, zone) || start - it.end <= 3 * HOUR),
    );
    return earlier.sort((a, b) => b.end - a.end)[0]?.place ?? this.home;
  }

  private plan(meeting: M, origin: Spot, { now, canAsk, estimateFor }: Run) {
    const { title, start, place, mode, step } = meeting;
    const trip = { origin, destination: place, mode, arriveBy: start };
    const fault = (what: string) =>
      this.faults.push(`${new Date(now).toISOString()} outdated: ${title} ${what}`);

    // The phone need not have kept an answer that it had stopped using.
    const before = meeting.plan ?? { trip, since: 0 };
    const since = isDeepStrictEqual(trip, before.trip) ? before.since : now;
    const answer = this.roads.lastAnswer(trip);
    const isKept = answer && answer.at >= since;
    const exact = origin === place ? 0 : isKept ? answer.minutes : undefined;
    const minutes = exact ?? estimateFor(meeting) ?? Math.ceil(crowMinutes(trip));
    if (exact === undefined && !this.roads.isFairEstimate(trip, minutes))
      fault(`rests on ${minutes} minutes`);
    const isAhead = step < PASSED_AT.leave && start > now && start < now + LONGEST_SLEEP;
    if (canAsk && isAhead && origin !== place && this.roads.isDue(trip, now)) {
      fault('was not recomputed');
    }
    const leave = start - minutes * MINUTE;
    const prep = leave - meeting.prepMinutes * MINUTE;
    return { trip, since, origin, leave, prep };
  }

  private factsOf({ title, start, place, plan }: M, zone: string) {
    const { origin, leave } = plan!;
    const from = origin === this.home ? 'home' : origin.nameEn;
    const leaving = origin === place ? [] : [from, clockIn(leave, zone)];
    return [title, ...leaving, clockIn(start, zone), place.nameEn].join(', ');
  }

  private stages(meeting: M, { now, zone, saved }: Run) {
    const { title, start, past, step } = meeting;
    const { prep, leave } = meeting.plan!;
    const facts = this.factsOf(meeting, zone);
    const times: [Stage, number][] = [
      ['prep', prep],
      ['leave5', leave - 5 * MINUTE],
      ['leave', leave],
    ];
    const stages = times.slice(prep === leave ? 1 : 0).sort((a, b) => a[1] - b[1]);
    // Of several that are overdue, only the latest is worth hearing.
    const latestGone = stages.findLast(([kind, at]) => at <= now || past[kind] === 'fired')?.[0];

    for (const [kind, due] of stages) {
      const key = `${title} ${start} ${kind}`;
      const isNeeded = step < PASSED_AT[kind];
      if (past[kind] !== 'fired') {
        const isOverdue = kind === latestGone && !past[kind] && now < start && !saved.has(title);
        const at = Math.max(due, now);
        past[kind] = due > now ? undefined : 'dropped';
        if (!isNeeded || (due <= now && !isOverdue)) continue;
        if (isOverdue) this.overdueCount++;
        this.waiting.push({ at, kind, facts, onFire: () => (past[kind] = 'fired') });
        this.firedAt.set(key, at);
      }
      for (const minutes of isNeeded && kind !== 'leave5' ? [3, 6] : []) {
        const at = this.firedAt.get(key)! + minutes * MINUTE;
        if (at > now) this.waiting.push({ at, kind: `${kind}Again`, facts, isOptional: true });
      }
    }
  }

  private leavingEarlier(meeting: M, before: M['plan'], { now, zone, saved }: Run) {
    const { origin, leave } = meeting.plan!;
    if (before?.origin !== origin || leave >= before.leave || saved.has(meeting.title)) return;
    if (meeting.step >= PASSED_AT.leave || now >= meeting.start) return;
    const mustTell = before.leave - leave >= 5 * MINUTE && leave <= now + DAY;
    const notice = { at: now, kind: 'earlier', facts: this.factsOf(meeting, zone) };
    (mustTell ? this.required : this.allowed).push(notice);
  }

  private summaries(meetings: M[], { now, zone }: Run) {
    for (const day of [1, 2, 3].map((ahead) => dayNumber(now, zone) + ahead)) {
      const at = instantOn(day - 1, 22, zone);
      const listed = meetings.filter(({ start }) => dayNumber(start, zone) === day);
      if (at <= now || listed.length === 0 || this.summarised.has(day)) continue;
      const facts = listed
        .map((it) => `${clockIn(it.start, zone)} ${it.title} ${clockIn(it.plan!.prep, zone)}`)
        .join(', ');
      this.waiting.push({ at, kind: 'night', facts, onFire: () => this.summarised.add(day) });
    }
  }
}
