import type { ImportPlatform, PhoneCalendar, PhoneEvent } from '@/services/importing/platform';
import { permissionCalls } from './permissions';
import type { SimulatedPhone } from './phone';

type Essentials = Pick<PhoneEvent, 'id' | 'title' | 'startDate' | 'endDate'>;

/** Its events are instances: those of a repeat share an id, and each has a `recurrenceRule`. */
export interface SimulatedCalendar extends PhoneCalendar {
  events: (Essentials & Partial<PhoneEvent>)[];
}

const PLAIN_EVENT = {
  location: null,
  allDay: false,
  status: 'confirmed',
  recurrenceRule: null,
} as const;

/** expo-calendar, as the app sees it. */
export function calendarCalls(phone: SimulatedPhone): ImportPlatform['calendar'] {
  const permission = permissionCalls(phone, 'calendar');
  function calendars(): SimulatedCalendar[] {
    if (phone.state.permissions.calendar !== 'granted') {
      throw new Error('CALENDAR permission is required to do this operation.');
    }
    return phone.state.calendars;
  }
  return {
    getCalendarPermissions: permission.get,
    requestCalendarPermissions: permission.request,
    getCalendars: async () => calendars().map(({ events, ...calendar }) => calendar),
    listEvents: async (ids, from, to) =>
      calendars()
        .filter(({ id }) => ids.includes(id))
        .flatMap(({ events }) => events)
        .filter(({ startDate, endDate }) => new Date(endDate) >= from && new Date(startDate) <= to)
        .map((event) => ({ ...PLAIN_EVENT, ...event })),
  };
}
