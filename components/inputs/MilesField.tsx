import type { ReactElement } from 'react';
import { formatMiles } from '../../formatters/mileage';
import { parseMiles } from '../../model/mileage/mileage';
import { NumberField, type NumberFieldProps } from './NumberField';

export function MilesField(props: NumberFieldProps): ReactElement {
  return (
    <NumberField
      placeholder="0"
      {...props}
      parseText={parseMiles}
      formatValue={formatMiles}
    />
  );
}
