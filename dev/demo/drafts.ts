import type { Choices, Repeat } from '@/domain/appointment';
import type { CheckedDraft } from '@/domain/draft';
import type { Place } from '@/domain/place';
import { defaultChoices, type Settings } from '@/domain/settings';
import { type Day, SEOUL } from '@/domain/time';
import { sampleStation } from '../sample/stations';

/** A sample station, by its name with no 역: `신림`. */
export function stationPlace(station: string): Place {
  const { name, nameEn, lat, lng } = sampleStation(station);
  return {
    name: `${name.replace(/역$/, '')}역`,
    nameEn: `${nameEn.replace(/ Station$/, '')} Station`,
    address: '서울',
    addressEn: 'Seoul',
    lat,
    lng,
  };
}

export const toPlace = (place: Place | string): Place =>
  typeof place === 'string' ? stationPlace(place) : place;

/** An appointment in brief. */
export interface Sketch extends Partial<Choices> {
  title: string;
  /** A place, or a sample station's name. */
  place: Place | string;
  day: Day;
  /** `15:00`, in Seoul. */
  start: string;
  minutes?: number;
  repeat?: Pick<Repeat, 'rule'> & Partial<Repeat>;
}

export function draftFrom(sketch: Sketch, settings: Settings): CheckedDraft {
  const { title, place, day, start, minutes = 60, repeat, ...choices } = sketch;
  const [hour, minute] = start.split(':').map(Number);
  return {
    event: {
      title,
      place: toPlace(place),
      when: { day, startMinute: hour * 60 + minute, durationMinutes: minutes, zone: SEOUL },
      repeat: repeat ? { weekdays: [], until: null, skipHolidays: false, ...repeat } : null,
    },
    choices: { ...defaultChoices(settings), ...choices },
  };
}
