import { normalizeText } from '../common/textSearch';

export interface WalkthroughStep {
  /** The accessible label of the control to highlight. */
  target: string | RegExp;
  instruction: string;
  /** The text to enter, if the control is a text input. Without it, a tap ends the step. */
  text?: string;
}

export interface Walkthrough {
  /** Stored once the walkthrough is complete. */
  id: string;
  title: string;
  summary: string;
  steps: WalkthroughStep[];
  /** Displayed after the last step. */
  conclusion: string;
}

export function isStepTarget(step: WalkthroughStep, label: string): boolean {
  return step.target instanceof RegExp
    ? step.target.test(label)
    : step.target === label;
}

export function isStepText(step: WalkthroughStep, text: string): boolean {
  return (
    step.text !== undefined && normalizeText(text) === normalizeText(step.text)
  );
}
