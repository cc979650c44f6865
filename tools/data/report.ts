import type { ImportLog } from '../importLog';

interface Report extends ImportLog {
  text(): string;
}

/** A wrong file can give a reason for every row, which would bury the rest of the report. */
const MOST_REASONS_PER_FILE = 20;

function reasonLines(reasons: Map<string, number>): string[] {
  const lines = [...reasons]
    .sort(([, a], [, b]) => b - a)
    .map(([reason, rows]) => `${rows.toLocaleString('en').padStart(11)}  ${reason}`);
  const hidden = lines.splice(MOST_REASONS_PER_FILE).length;
  return hidden > 0 ? [...lines, `${' '.repeat(13)}and ${hidden} more reasons`] : lines;
}

/** Shows progress at once, and gathers the rest into the coverage report. */
export function createReport(progress: ImportLog['progress']): Report {
  const covered: string[] = [];
  const dropped = new Map<string, Map<string, number>>();
  return {
    progress,
    covered: (message) => covered.push(`  ${message}`),
    dropped(file, reason, rows = 1) {
      if (rows === 0) return;
      const reasons = dropped.get(file) ?? new Map<string, number>();
      dropped.set(file, reasons.set(reason, (reasons.get(reason) ?? 0) + rows));
    },
    text() {
      const leftOut = [...dropped].flatMap(([file, reasons]) => [
        `  ${file}`,
        ...reasonLines(reasons),
      ]);
      return [
        'Coverage',
        ...covered,
        ...(leftOut.length > 0 ? ['', 'Left out', ...leftOut] : []),
      ].join('\n');
    },
  };
}
