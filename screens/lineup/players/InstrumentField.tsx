import type { ReactElement } from 'react';
import { OptionField } from '../../../components/inputs/OptionGrid';
import type { FieldBinding } from '../../../contexts/editing/useDraft';
import { formatInstrument } from '../../../formatters/text';
import { INSTRUMENTS } from '../../../model/account/instruments';
import { listDistinct } from '../../../model/common/collections';

/** A grid of the app's instruments, with the current value added if it is not among them. */
export function InstrumentField(field: FieldBinding<string>): ReactElement {
  const options = listDistinct([...INSTRUMENTS, field.value || null]).map(
    value => ({ value, label: formatInstrument(value) }),
  );
  return <OptionField label="Instrument" options={options} {...field} />;
}
