import type { EventFields } from '../appointment';

type Timed = Pick<EventFields, 'title' | 'when' | 'repeat'>;

const signatureOf = ({ title, when, repeat }: Timed): string =>
  `${repeat ? repeat.rule + repeat.weekdays.join('') : when.day} ${when.startMinute} ${when.zone} ${title}`;

/**
 * Finds an event that is already here under another identity: typed in by hand, imported from both
 * a file and the phone, or exported by a service that makes up new UIDs each time.
 */
export class Twins<T extends { event: Timed }> {
  private readonly bySignature = new Map<string, T[]>();

  add(record: T): void {
    const signature = signatureOf(record.event);
    const others = this.bySignature.get(signature);
    if (others) others.push(record);
    else this.bySignature.set(signature, [record]);
  }

  /** Each record is given out once. */
  claim(event: Timed, isSamePlace: (record: T) => boolean): T | undefined {
    const candidates = this.bySignature.get(signatureOf(event)) ?? [];
    const { day } = event.when;
    const index = candidates.findIndex((record) => {
      const { when, repeat } = record.event;
      return when.day <= day && (repeat?.until ?? day) >= day && isSamePlace(record);
    });
    return index < 0 ? undefined : candidates.splice(index, 1)[0];
  }
}
