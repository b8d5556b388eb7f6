import type { IsoDate } from '../common/isoDate';

export interface RateTable {
  /** In ascending order of `startDate`. */
  steps: readonly { startDate: IsoDate; value: number }[];
  /** The last date that the final step is known to cover. */
  endDate: IsoDate;
}

export interface Rate {
  value: number;
  /** True if the date is outside the table, so that `value` is the nearest known one. */
  isAssumed: boolean;
}

export function lookUpRate({ steps, endDate }: RateTable, date: IsoDate): Rate {
  const step = steps.filter(({ startDate }) => startDate <= date).pop();
  return {
    value: (step ?? steps[0]).value,
    isAssumed: step === undefined || date > endDate,
  };
}
