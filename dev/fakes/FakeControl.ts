/** A control of the preview's side panel. A fake lists its own in a `controls` property. */
export type FakeControl =
  | {
      kind: 'choice';
      label: string;
      options: readonly string[];
      getValue(): string;
      setValue(value: string): void;
    }
  | { kind: 'action'; label: string; runAction(): void }
  | { kind: 'input'; label: string; submitText(text: string): void }
  | { kind: 'log'; label: string; listLines(): string[] };

export interface ControllableFake {
  controls: FakeControl[];
}

export interface ChoiceControl<Value extends string> {
  kind: 'choice';
  label: string;
  options: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
}

/** Returns a setting of a fake, which starts at the first of `options`. */
export function createChoiceControl<const Value extends string>(
  label: string,
  options: readonly Value[],
): ChoiceControl<Value> {
  let currentValue = options[0];
  return {
    kind: 'choice',
    label,
    options,
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
    },
  };
}
