import { useState } from 'react';

interface Progress {
  /** From 0 to 1, or null while no task runs. */
  fraction: number | null;
  /** Runs `task`, whose every call of `reportProgress` lets the UI render and handle touches. */
  trackProgress<Result>(
    task: (
      reportProgress: (fraction: number) => Promise<void>,
    ) => Promise<Result>,
  ): Promise<Result>;
}

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  const reportProgress = (nextFraction: number): Promise<void> => {
    setFraction(nextFraction);
    return new Promise(resolve => setTimeout(resolve, 0));
  };
  return {
    fraction,
    trackProgress: task =>
      task(reportProgress).finally(() => setFraction(null)),
  };
}
