export const FUNCTIONS_REGION = 'asia-northeast3';

/** Carries a random id per installation, since many phones share one carrier address. */
export const CALLER_HEADER = 'x-seulseul-caller';
