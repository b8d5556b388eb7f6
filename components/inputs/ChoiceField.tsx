import { useState, type ReactElement } from 'react';
import { ChoiceModal, type Choice } from './ChoiceModal';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface Props extends FieldFrameProps {
  value: string | null;
  /** The name of `value`, which may be a deleted record that is no longer a choice. */
  valueText: string | null;
  onChange(id: string | null): void;
  /** Called when the list opens. */
  listChoices(): Choice[];
  noneLabel: string;
  onCreate?(name: string): void;
}

/** A field that links to one record, or to none. */
export function ChoiceField({
  value,
  valueText,
  onChange,
  listChoices,
  noneLabel,
  onCreate,
  ...frame
}: Props): ReactElement {
  const [choices, setChoices] = useState<Choice[] | null>(null);
  return (
    <>
      <PickerField
        {...frame}
        valueText={valueText}
        placeholder={noneLabel}
        onPress={() => setChoices(listChoices())}
      />
      {choices && (
        <ChoiceModal
          title={frame.label}
          choices={choices}
          selectedId={value}
          onSelect={onChange}
          noneLabel={noneLabel}
          onCreate={onCreate}
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}
