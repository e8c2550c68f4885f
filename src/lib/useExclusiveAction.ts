import { useMutation, type MutationMeta } from '@tanstack/react-query';
import { useRef } from 'react';

export interface ExclusiveAction<Input> {
  run(input: Input): void;
  isRunning: boolean;
  /** What the running action was given. */
  input: Input | undefined;
}

/** A mutation that ignores taps while it runs, also those that come before the next render. */
export function useExclusiveAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  meta?: MutationMeta,
): ExclusiveAction<Input> {
  const isLocked = useRef(false);
  const { mutate, isPending, variables } = useMutation({
    mutationFn: work,
    meta,
    onSettled: () => {
      isLocked.current = false;
    },
  });
  return {
    isRunning: isPending,
    input: isPending ? variables : undefined,
    run(input) {
      if (isLocked.current) return;
      isLocked.current = true;
      mutate(input);
    },
  };
}
