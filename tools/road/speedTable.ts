import type { Dataset } from '@/domain/travel';
import { SPEED_UNITS_PER_KMH } from '../../functions/src/travel/road/pack';
import { mix, SLOTS, TRAFFIC_BY_SLOT } from '../../functions/src/travel/road/week';

/** Km/h in each slot of the week, 0 where unknown. */
export interface WeekSpeeds {
  usual: number[];
  slow: number[];
}

/** The link measured on each of a way's segments, in each direction. */
export type WayLinks = Record<'forward' | 'backward', (string | undefined)[]>;

export interface Speeds {
  dataset?: Dataset;
  links: Map<string, WeekSpeeds>;
  ways: Map<number, WayLinks>;
  /** Mean km/h by slot, under the publisher's names for its classes of road. */
  classes: Map<string, number[]>;
}

interface ClassSpeeds {
  nightKmh: number;
  dayKmh: number;
  /** The published class whose hourly speeds replace those two, and this one's share of them. */
  like?: [name: string, share: number];
}

const CLASS_SPEEDS = {
  motorway: { nightKmh: 95, dayKmh: 70, like: ['도시고속도로', 1.2] },
  trunk: { nightKmh: 80, dayKmh: 55, like: ['도시고속도로', 1] },
  ramp: { nightKmh: 45, dayKmh: 30, like: ['도시고속도로', 0.55] },
  primary: { nightKmh: 33, dayKmh: 24, like: ['주간선도로', 1] },
  secondary: { nightKmh: 28, dayKmh: 22, like: ['보조간선도로', 1] },
  tertiary: { nightKmh: 25, dayKmh: 19, like: ['기타도로', 1] },
  local: { nightKmh: 16, dayKmh: 13 },
  lane: { nightKmh: 10, dayKmh: 9 },
} satisfies Record<string, ClassSpeeds>;

export type RoadClass = keyof typeof CLASS_SPEEDS;
export const ROAD_CLASSES = Object.keys(CLASS_SPEEDS) as RoadClass[];

/** A typical link's tenth-percentile speed, as a share of its mean. */
const SLOW_SHARE = { night: 0.93, day: 0.88 };

const withTypicalSpread = (usual: number[]): WeekSpeeds => ({
  usual,
  slow: usual.map(
    (kmh, slot) => kmh * mix(SLOW_SHARE.night, SLOW_SHARE.day, TRAFFIC_BY_SLOT[slot]),
  ),
});

/** A week's speeds for a road of which only the night's and the working day's are known. */
export function weekOf(nightKmh: number, dayKmh: number): WeekSpeeds {
  return withTypicalSpread(
    TRAFFIC_BY_SLOT.map((traffic) => 1 / mix(1 / nightKmh, 1 / dayKmh, traffic)),
  );
}

function classWeek(roadClass: RoadClass, published: Speeds['classes']): WeekSpeeds {
  const { nightKmh, dayKmh, like }: ClassSpeeds = CLASS_SPEEDS[roadClass];
  const means = like && published.get(like[0]);
  return means ? withTypicalSpread(means.map((kmh) => kmh * like[1])) : weekOf(nightKmh, dayKmh);
}

/** The pack's speeds: these links, then the classes. A link's unknown hours take its class's. */
export function speedTable(
  classByLink: Map<string, RoadClass>,
  speeds: Speeds,
): { usualSpeed: Uint16Array; slowSpeed: Uint16Array } {
  const classWeeks = ROAD_CLASSES.map((roadClass) => classWeek(roadClass, speeds.classes));
  const profiles = [
    ...[...classByLink].map(([id, roadClass]) => ({
      own: speeds.links.get(id),
      typical: classWeeks[ROAD_CLASSES.indexOf(roadClass)],
    })),
    ...classWeeks.map((typical) => ({ own: undefined, typical })),
  ];
  const table = (kind: keyof WeekSpeeds): Uint16Array =>
    new Uint16Array(SLOTS * profiles.length).map((_, index) => {
      const slot = Math.floor(index / profiles.length);
      const { own, typical } = profiles[index % profiles.length];
      return Math.round((own?.[kind][slot] || typical[kind][slot]) * SPEED_UNITS_PER_KMH);
    });
  return { usualSpeed: table('usual'), slowSpeed: table('slow') };
}
