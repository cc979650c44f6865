import { useMutation } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { useRef } from 'react';
import { ApiError } from '@/api/client';
import { CANCELLED } from '@/services/auth/prompts';
import { SIGNED_OUT, UNREACHABLE } from '@/services/sync/cloud';
import { useCore, useToast, useWords } from '@/stores/hooks';

const PROBLEMS = {
  [UNREACHABLE]: 'unreachable',
  UNAVAILABLE: 'unreachable',
  [CANCELLED]: 'cancelled',
  RESOURCE_EXHAUSTED: 'tooOften',
  NOT_FOUND: 'gone',
  [SIGNED_OUT]: 'signedOut',
} as const;

interface Action<Input> {
  run(input: Input): void;
  busy: boolean;
  /** What the run under way was given. */
  input?: Input;
  /** Why the last run failed, in the user's words. */
  problem?: string;
  reset(): void;
}

/** Something the user asks of the server. A failure is a toast, unless the caller shows `problem`. */
export function useAction<Input = void>(
  task: (input: Input) => Promise<unknown>,
  failure: 'toast' | 'inline' = 'toast',
): Action<Input> {
  const { report } = useCore();
  const { t } = useWords();
  const toast = useToast();
  const describe = (error: Error): string => {
    const status = error instanceof ApiError ? error.status : undefined;
    return t(`account.problem.${PROBLEMS[status as keyof typeof PROBLEMS] ?? 'failed'}`);
  };
  // `isPending` disables a button only at the next render, which a double tap can beat.
  const running = useRef<{ input: Input }>(undefined);
  const { mutate, isPending, variables, error, reset } = useMutation({
    mutationFn: task,
    networkMode: 'always',
    onError(error) {
      if (!(error instanceof ApiError)) report(error);
      if (failure === 'toast') toast({ text: describe(error) });
    },
    onSettled() {
      running.current = undefined;
    },
  });
  return {
    run(input) {
      if (equal(running.current, { input })) return;
      running.current = { input };
      mutate(input);
    },
    busy: isPending,
    input: isPending ? variables : undefined,
    problem: error ? describe(error) : undefined,
    reset,
  };
}
