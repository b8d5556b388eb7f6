import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { DateTimeSheet } from '../../components/inputs/DateTimeSheet';
import { AmountField } from '../../components/inputs/NumberField';
import { BottomSheet } from '../../components/layout/BottomSheet';
import { Columns } from '../../components/layout/Columns';
import type { Draft } from '../../contexts/editing/useDraft';
import { useToday } from '../../contexts/useNow';
import { formatClockTime, formatFullDate } from '../../formatters/dates';
import { formatCents } from '../../formatters/money';
import { amountCentsSchema } from '../../model/common/fieldSchemas';
import { DEFAULT_SET_START } from '../../model/shows/show';
import { PreviewValue } from './PreviewValue';
import type { PreviewValues } from './useSmartAdd';

interface Props {
  draft: Draft<PreviewValues>;
}

/** The date, the set's times and the fee. */
export function SchedulePreview({ draft }: Props): ReactElement {
  const today = useToday();
  const { date, setStart, feeCents } = draft.values;
  const feeError = amountCentsSchema.nullable().safeParse(feeCents).error;

  const renderTime = (
    label: string,
    name: 'setStart' | 'setEnd',
  ): ReactElement => {
    const { value, onChange } = draft.bindField(name);
    return (
      <PreviewValue
        label={label}
        value={value && formatClockTime(value)}
        renderEditor={closeEditor => (
          <DateTimeSheet
            title={label}
            mode="time"
            initialValue={value ?? setStart ?? DEFAULT_SET_START}
            onSelect={onChange}
            onClear={() => onChange(null)}
            onClose={closeEditor}
          />
        )}
      />
    );
  };

  return (
    <>
      <PreviewValue
        label="Date"
        value={date && formatFullDate(date)}
        detail={date !== null && date < today ? 'In the past' : undefined}
        renderEditor={closeEditor => (
          <DateTimeSheet
            title="Date"
            mode="date"
            initialValue={date ?? today}
            onSelect={draft.bindField('date').onChange}
            onClose={closeEditor}
          />
        )}
      />
      <Columns>
        {renderTime('Set start', 'setStart')}
        {renderTime('Set end', 'setEnd')}
      </Columns>
      <PreviewValue
        label="Fee"
        value={feeCents ? formatCents(feeCents) : null}
        renderEditor={closeEditor => (
          <BottomSheet title="Fee" onClose={closeEditor}>
            <AmountField
              label="Agreed fee"
              autoFocus
              {...draft.bindField('feeCents')}
              error={feeError?.issues[0].message}
            />
            <Button label="Done" variant="primary" onPress={closeEditor} />
          </BottomSheet>
        )}
      />
    </>
  );
}
