import type { Instant } from '@/domain/time';

/** Home screens remember a placed widget by this, so it must never change. */
export const WIDGET_NAME = 'NextAppointment';

export interface WidgetColors {
  background: string;
  text: string;
  muted: string;
  accent: string;
  accentSoft: string;
}

/** All that either system's widget draws. It holds clock times, since a widget cannot count down. */
export interface WidgetEntry {
  from: Instant;
  link: string;
  heading: string;
  /** The appointment's title, or "No upcoming appointments". */
  title: string;
  times: { label: string; time: string }[];
  light: WidgetColors;
  dark: WidgetColors;
}
