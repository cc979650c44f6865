/** How an importer tells the operator what it is doing and what it left out. */
export interface ImportLog {
  progress(message: string): void;
  /** A line of the coverage report. */
  covered(message: string): void;
  dropped(file: string, reason: string, rows?: number): void;
}

export const silentLog: ImportLog = { progress() {}, covered() {}, dropped() {} };
