import { createContext, useContext } from 'react';
import {
  isStepTarget,
  type Walkthrough,
  type WalkthroughStep,
} from '../../model/learn/walkthrough';

export interface WalkthroughRun {
  walkthrough: Walkthrough;
  /** Equals the number of steps once the walkthrough is complete. */
  stepIndex: number;
  /** True after the user asks for the current step's text to be entered for them. */
  isAutofillRequested: boolean;
  requestAutofill(): void;
  completeStep(): void;
  restart(): void;
  exit(): void;
}

/** The walkthrough in progress, or null outside of one. */
export const WalkthroughContext = createContext<WalkthroughRun | null>(null);

interface WalkthroughControl {
  run: WalkthroughRun | null;
  /** The current step, if the control is its target. */
  step: WalkthroughStep | undefined;
  /** During a walkthrough, every control but the target ignores input. */
  isInert: boolean;
}

/** Returns the part that the control `label` has in the walkthrough in progress. */
export function useWalkthroughControl(label: string): WalkthroughControl {
  const run = useContext(WalkthroughContext);
  const currentStep = run?.walkthrough.steps[run.stepIndex];
  const step =
    currentStep && isStepTarget(currentStep, label) ? currentStep : undefined;
  return { run, step, isInert: run !== null && step === undefined };
}
