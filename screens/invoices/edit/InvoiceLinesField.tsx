import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { AlertCaption } from '../../../components/feedback/AlertCaption';
import { AmountField } from '../../../components/inputs/NumberField';
import { TextField } from '../../../components/inputs/TextField';
import { Columns } from '../../../components/layout/Columns';
import type { FieldBinding } from '../../../contexts/editing/useDraft';
import {
  invoiceLineSchema,
  MAX_LINE_COUNT,
  type InvoiceLine,
} from '../../../model/invoices/invoice';

const EMPTY_LINE: InvoiceLine = { label: '', amountCents: NaN };

export function InvoiceLinesField({
  value: lines,
  onChange,
  error,
}: FieldBinding<InvoiceLine[]>): ReactElement {
  const updateLine = (lineIndex: number, fields: Partial<InvoiceLine>): void =>
    onChange(
      lines.map((line, index) =>
        index === lineIndex ? { ...line, ...fields } : line,
      ),
    );
  const removeLine = (lineIndex: number): void =>
    onChange(lines.filter((_line, index) => index !== lineIndex));

  // The draft holds one error for the whole list, so each input is validated again to find its own.
  const getInputError = (
    line: InvoiceLine,
    name: keyof InvoiceLine,
  ): string | undefined =>
    error &&
    invoiceLineSchema.shape[name].safeParse(line[name]).error?.issues[0]
      .message;
  const isListError =
    error !== undefined &&
    lines.every(line => invoiceLineSchema.safeParse(line).success);

  return (
    <>
      {lines.map((line, index) => (
        <View key={index}>
          <Columns minColumnWidth={160}>
            <TextField
              label={`Line ${index + 1}`}
              placeholder="PA rental"
              value={line.label}
              error={getInputError(line, 'label')}
              onChange={label => updateLine(index, { label })}
            />
            <AmountField
              label={`Amount ${index + 1}`}
              value={line.amountCents}
              error={getInputError(line, 'amountCents')}
              onChange={cents =>
                updateLine(index, { amountCents: cents ?? NaN })
              }
            />
          </Columns>
          {lines.length > 1 && (
            <LinkButton
              label="Remove"
              accessibilityLabel={`Remove line ${index + 1}`}
              onPress={() => removeLine(index)}
            />
          )}
        </View>
      ))}
      {isListError && <AlertCaption $color="danger">{error}</AlertCaption>}
      {lines.length < MAX_LINE_COUNT && (
        <Button
          label="Add a line"
          icon="plus"
          onPress={() => onChange([...lines, EMPTY_LINE])}
        />
      )}
    </>
  );
}
