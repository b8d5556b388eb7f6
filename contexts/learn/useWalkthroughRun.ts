import { useState } from 'react';
import type { Walkthrough } from '../../model/learn/walkthrough';
import { saveCompletedWalkthrough } from '../../stores/learn/completedWalkthroughs';
import { useAccount } from '../AccountContext';
import type { WalkthroughRun } from './WalkthroughContext';

/** Tracks the user's progress through `walkthrough`, and records its completion. */
export function useWalkthroughRun(
  walkthrough: Walkthrough,
  actions: Pick<WalkthroughRun, 'restart' | 'exit'>,
): WalkthroughRun {
  const { storage } = useAccount();
  const [stepIndex, setStepIndex] = useState(0);
  const [autofillStepIndex, setAutofillStepIndex] = useState<number>();

  return {
    ...actions,
    walkthrough,
    stepIndex,
    isAutofillRequested: autofillStepIndex === stepIndex,
    requestAutofill: () => setAutofillStepIndex(stepIndex),
    completeStep() {
      setStepIndex(stepIndex + 1);
      if (stepIndex + 1 === walkthrough.steps.length) {
        // A failed write loses only the check mark in the list.
        saveCompletedWalkthrough(storage, walkthrough.id).catch(
          () => undefined,
        );
      }
    },
  };
}
