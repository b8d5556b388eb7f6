import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, type ButtonVariant } from '../../components/buttons/Button';
import { DateInput } from '../../components/inputs/DateInput';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Columns } from '../../components/layout/Columns';
import { Body } from '../../components/text';
import { useToday } from '../../contexts/useNow';
import type { IsoDate } from '../../model/common/isoDate';

interface SheetProps {
  /** What is about to be recorded. */
  summary: string;
  /** Saves the payment, and resolves to whether it did. */
  onConfirm(paidDate: IsoDate): Promise<boolean>;
  /** Further fields, above the date. */
  children?: ReactNode;
}

function MarkPaidSheet({
  summary,
  onConfirm,
  onClose,
  children,
}: SheetProps & { onClose(): void }): ReactElement {
  const today = useToday();
  const [paidDate, setPaidDate] = useState(today);
  const isInFuture = paidDate > today;

  const confirmPayment = async (): Promise<void> => {
    if (await onConfirm(paidDate)) {
      onClose();
    }
  };

  return (
    <BottomSheet title="Mark paid?" onClose={onClose}>
      <Body $align="center" numberOfLines={3}>
        {summary}
      </Body>
      {children}
      <DateInput
        label="Date paid"
        value={paidDate}
        error={isInFuture ? 'Choose today or an earlier date.' : undefined}
        onChange={setPaidDate}
      />
      <Columns>
        <Button label="Cancel" onPress={onClose} />
        <Button
          label="Confirm"
          variant="primary"
          disabled={isInFuture}
          onPress={confirmPayment}
        />
      </Columns>
    </BottomSheet>
  );
}

interface Props extends SheetProps {
  label?: string;
  variant?: ButtonVariant;
  disabled?: boolean;
}

/** A button that asks for the date of a payment before recording it. */
export function MarkPaidButton({
  label = 'Mark paid',
  variant,
  disabled,
  ...sheet
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant={variant}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MarkPaidSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
