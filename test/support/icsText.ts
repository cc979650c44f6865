export const calendar = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');

export const vevent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

/** An event in Seoul whose title is also its UID. `start` is like `20270309T1500`. */
export const meeting = (title: string, start: string, location: string, ...more: string[]) =>
  vevent(
    `UID:${title}`,
    `SUMMARY:${title}`,
    `DTSTART;TZID=Asia/Seoul:${start}00`,
    `LOCATION:${location}`,
    ...more,
  );
