import { write } from 'firebase-functions/logger';
import { crashRequestSchema } from '@/api/schemas/crash';
import { parseRequest } from './http/callable';

const ERROR_EVENT =
  'type.googleapis.com/google.devtools.clouderrorreporting.v1beta1.ReportedErrorEvent';

/** Logs each report in the shape that Cloud Error Reporting groups, with nothing about its sender. */
export function logCrashReports(data: unknown): void {
  for (const report of parseRequest(crashRequestSchema, data).reports) {
    const { name, message, frames, appVersion, ...circumstances } = report;
    write({
      severity: 'ERROR',
      '@type': ERROR_EVENT,
      message: [`${name}: ${message}`, ...frames].join('\n    at '),
      serviceContext: { service: `app-${report.os}`, version: appVersion },
      ...circumstances,
    });
  }
}
