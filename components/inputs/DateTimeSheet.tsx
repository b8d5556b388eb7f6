import { useState, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/AppContext';
import { Button } from '../buttons/Button';
import { BottomSheet } from '../layout/BottomSheet';
import { Columns } from '../layout/Columns';

const Centered = styled.View`
  align-items: center;
`;

interface Props {
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  onSelect(value: string): void;
  /** Adds a Clear button, for an optional value. */
  onClear?(): void;
  onClose(): void;
}

export function DateTimeSheet({
  title,
  mode,
  initialValue,
  onSelect,
  onClear,
  onClose,
}: Props): ReactElement {
  const { DateTimePicker } = useServices().views;
  const { colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);

  const handleClearOrCancel = (): void => {
    onClose();
    onClear?.();
  };
  const handleDone = (): void => {
    onClose();
    onSelect(value);
  };

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Centered>
        <DateTimePicker
          mode={mode}
          value={value}
          onChange={setValue}
          colorScheme={colorScheme}
        />
      </Centered>
      <Columns>
        <Button
          label={onClear ? 'Clear' : 'Cancel'}
          onPress={handleClearOrCancel}
        />
        <Button label="Done" variant="primary" onPress={handleDone} />
      </Columns>
    </BottomSheet>
  );
}
