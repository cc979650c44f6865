/** The `demo-` prefix keeps Firebase's tools from reaching any real project. */
export const PROJECT_ID = 'demo-seulseul';
export const HOST = '127.0.0.1';

export const STACK_PATH = '/dev/stack';
export const FUNCTIONS_PATH = '/functions';

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  functions: number;
}

/** What a running stack says about itself at `STACK_PATH`. */
export interface StackInfo {
  /** Absent when the emulators could not start. */
  emulators?: EmulatorPorts;
  region: 'sample' | 'real';
  railLines: string[];
}

/** Names a browser phone's saved state, its storage and its Firebase app. */
export const phoneKey = (id: string): string => `seulseul-phone-${id}`;
