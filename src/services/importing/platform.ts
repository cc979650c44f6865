import type { ExpoCalendar, ExpoCalendarEvent, PermissionResponse } from 'expo-calendar';

export type PhoneCalendar = Pick<ExpoCalendar, 'id' | 'title' | 'color' | 'isVisible'>;

/** One instance. The instances of a repeating event share an id, and each has the rule. */
export interface PhoneEvent extends Pick<
  ExpoCalendarEvent,
  | 'id'
  | 'title'
  | 'location'
  | 'startDate'
  | 'endDate'
  | 'allDay'
  | 'isDetached'
  | 'originalId'
  | 'originalStartDate'
> {
  status: `${ExpoCalendarEvent['status']}`;
  recurrenceRule: { frequency?: string; interval?: number | null } | null;
}

type CalendarPermission = Pick<PermissionResponse, 'granted' | 'canAskAgain'>;

export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface ImportPlatform {
  /** Only the calls that read: the app never writes to the phone's calendars. */
  calendar: {
    getCalendarPermissions(): Promise<CalendarPermission>;
    requestCalendarPermissions(): Promise<CalendarPermission>;
    getCalendars(): Promise<PhoneCalendar[]>;
    listEvents(calendarIds: string[], from: Date, to: Date): Promise<PhoneEvent[]>;
  };
  files: {
    /** Undefined when the user closes the picker. */
    pick(): Promise<PickedFile | undefined>;
    share(file: { name: string; mimeType: string; text: string }): Promise<void>;
  };
}
