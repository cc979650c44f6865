// Seconds, unless named otherwise. docs/travel.md gives the measurements behind them.
// The transit pack is built with these too, so a change here needs a new PACK_FORMAT.

/** Nine trains in ten arrive no later than this. */
export const LATE_ON_ARRIVAL = 240;
/** With this much to spare after the walk, nine connections in ten are made. */
export const LATE_AT_TRANSFER = 160;
/** On the platform this early, since the timetable gives the moment at which the train moves. */
export const BOARDING_LEAD = 30;
/** A bus in bad traffic, as a multiple of its published running time. */
export const SLOW_BUS_FACTOR = 1.2;
