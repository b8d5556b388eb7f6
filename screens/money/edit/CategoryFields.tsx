import type { ReactElement } from 'react';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { CATEGORY_LABELS } from '../../../formatters/categories';
import { TRAVEL_TYPE_LABELS } from '../../../formatters/mileage';
import { resolveTravelType } from '../../../model/mileage/travelType';
import {
  CATEGORIES_BY_KIND,
  TRAVEL_TYPES,
  type TravelType,
} from '../../../model/money/moneyEntry';
import { PayeeField } from './PayeeField';
import type { EntryEditor } from './useEntryEditor';

const TRAVEL_TYPE_OPTIONS = buildOptions(TRAVEL_TYPES, TRAVEL_TYPE_LABELS);

const TRAVEL_TYPE_HINTS: Record<TravelType, string> = {
  mileage: 'Tap Mileage to enter the miles for your mileage log.',
  vehicle:
    'Fuel and car costs. A year deducts these or your mileage, whichever is larger.',
  parking_tolls: 'Deducted on top of mileage or car costs.',
  trip: 'Hotels, flights, fares and rentals.',
};

/** The category, and the fields that only some categories have. */
export function CategoryFields({
  editor,
}: {
  editor: EntryEditor;
}): ReactElement {
  const { values, setFields, bindField } = editor;
  const travelType = resolveTravelType(values);
  return (
    <>
      <OptionField
        label="Category"
        hint={
          values.autoCategorized
            ? 'Picked from your note. Tap another to change it.'
            : undefined
        }
        options={buildOptions(CATEGORIES_BY_KIND[values.kind], CATEGORY_LABELS)}
        columnCount={values.kind === 'income' ? 2 : 3}
        {...bindField('category')}
        onChange={category => setFields({ category, autoCategorized: false })}
      />
      {travelType !== null && (
        <OptionField
          label="Travel type"
          hint={TRAVEL_TYPE_HINTS[travelType]}
          options={TRAVEL_TYPE_OPTIONS}
          value={travelType}
          onChange={value =>
            value === 'mileage'
              ? editor.setMode('miles')
              : setFields({ travelType: value })
          }
        />
      )}
      {values.category === 'band_pay' && (
        <PayeeField {...bindField('payeeName')} />
      )}
    </>
  );
}
