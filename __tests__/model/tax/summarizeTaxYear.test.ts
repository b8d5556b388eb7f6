import fc from 'fast-check';
import { addDaysToIsoDate } from '../../../model/common/isoDate';
import {
  buildFeePaidChanges,
  buildFeeUnpaidChanges,
} from '../../../model/payouts/buildFeePaidChanges';
import { buildUpsert } from '../../../model/sync/change';
import {
  findNextPayment,
  summarizeTaxYear,
} from '../../../model/tax/summarizeTaxYear';
import { selectTaxRecords } from '../../../model/tax/taxRecords';
import { getTaxSettingsId } from '../../../model/tax/taxSettings';
import {
  buildExpense,
  buildIncome,
  buildNewShow,
  buildTaxPayment,
} from '../../support/changes';
import { createLocalRecords, LOCAL_USER_ID } from '../../support/localRecords';
import { summarizeChanges } from '../../support/taxYear';

const FIRST_PERIOD_PROFIT = buildIncome(10_000_00, '2026-02-01');
const SECOND_PERIOD_LOSS = buildExpense(10_000_00, '2026-05-01');

describe('a $10,000 profit followed by a $10,000 loss', () => {
  const summary = summarizeChanges(
    2026,
    FIRST_PERIOD_PROFIT,
    SECOND_PERIOD_LOSS,
  );

  test('gives no tax for the year', () => {
    expect(summary.estimate.totalCents).toBe(0);
  });

  test('leaves the later estimates at zero', () => {
    expect(summary.periods.map(period => period.estimateCents)).toEqual([
      2_613_00, 0, 0, 0,
    ]);
  });

  test('asks for no payment', () => {
    expect(findNextPayment(summary, '2026-06-01')).toBeNull();
  });
});

test('an earlier loss offsets a later profit in the payment periods', () => {
  const { periods } = summarizeChanges(
    2026,
    SECOND_PERIOD_LOSS,
    buildIncome(20_000_00, '2026-07-01'),
  );

  expect(periods.map(period => period.estimateCents)).toEqual([
    0, 0, 2_613_00, 0,
  ]);
});

test('a calendar quarter is estimated alone', () => {
  const { calendarQuarters } = summarizeChanges(
    2026,
    SECOND_PERIOD_LOSS,
    buildIncome(20_000_00, '2026-07-01'),
  );

  expect(calendarQuarters.map(quarter => quarter.totalCents)).toEqual([
    0, 0, 5_226_00, 0,
  ]);
});

test('June income is in the third payment period', () => {
  const { periods } = summarizeChanges(
    2026,
    buildIncome(10_000_00, '2026-06-01'),
  );

  expect(periods.map(period => period.estimateCents)).toEqual([
    0, 0, 2_613_00, 0,
  ]);
});

test('no estimate or balance is negative', () => {
  const entryArbitrary = fc
    .tuple(
      fc.constantFrom(buildIncome, buildExpense),
      fc.integer({ min: 1, max: 1_000_000_00 }),
      fc.integer({ min: 0, max: 364 }),
    )
    .map(([buildEntry, cents, dayIndex]) =>
      buildEntry(cents, addDaysToIsoDate('2026-01-01', dayIndex)),
    );

  fc.assert(
    fc.property(fc.array(entryArbitrary), entries => {
      const summary = summarizeChanges(
        2026,
        ...entries,
        buildTaxPayment(5_000_00, 2026, '2026-04-15'),
      );
      const amounts = [
        summary.estimate.totalCents,
        summary.remainingCents,
        ...summary.periods.flatMap(period => [
          period.estimateCents,
          period.balanceCents,
        ]),
        ...summary.calendarQuarters.map(quarter => quarter.totalCents),
      ];

      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 2026 },
  );
});

describe('a $3,000 December show with a $1,000 deposit in June', () => {
  function createUnpaidShow() {
    const local = createLocalRecords('2026-12-01T12:00:00-06:00');
    const show = buildNewShow({ date: '2026-12-12', feeCents: 3_000_00 });
    const showId = show.recordId;
    local.saveChanges(show, buildIncome(1_000_00, '2026-06-10', { showId }));
    local.setTime('2027-01-26T12:00:00-06:00');
    local.saveChanges(...buildFeeUnpaidChanges(local.getTables(), showId));
    return {
      markPaid: () =>
        local.saveChanges(
          ...buildFeePaidChanges(local.getTables(), showId, '2027-01-26'),
        ),
      getIncomeCents: (year: number) =>
        summarizeTaxYear(
          year,
          selectTaxRecords(local.getTables(), LOCAL_USER_ID),
        ).estimate.profit.incomeCents,
    };
  }

  test('counts only the deposit while the rest is unpaid', () => {
    expect([2026, 2027].map(createUnpaidShow().getIncomeCents)).toEqual([
      1_000_00, 0,
    ]);
  });

  test('counts the rest in the year of its January payment', () => {
    const { markPaid, getIncomeCents } = createUnpaidShow();

    markPaid();

    expect([2026, 2027].map(getIncomeCents)).toEqual([1_000_00, 2_000_00]);
  });
});

describe('taxable profit', () => {
  function getDeductionCents(...expenses: [number, string, string?][]) {
    const changes = expenses.map(([cents, category, note = '']) =>
      buildExpense(cents, '2026-03-01', { category, note }),
    );
    return -summarizeChanges(2026, ...changes).estimate.profit.taxableCents;
  }

  test('deducts half of food', () => {
    expect(getDeductionCents([100_00, 'food'])).toBe(50_00);
  });

  test('deducts only mileage when it exceeds fuel', () => {
    expect(
      getDeductionCents(
        [300_00, 'travel', 'mileage'],
        [120_00, 'travel', 'gas'],
      ),
    ).toBe(300_00);
  });

  test('deducts only fuel when it exceeds mileage', () => {
    expect(
      getDeductionCents(
        [30_00, 'travel', 'mileage'],
        [120_00, 'travel', 'gas'],
      ),
    ).toBe(120_00);
  });

  test('deducts parking in addition to mileage', () => {
    expect(
      getDeductionCents(
        [300_00, 'travel', 'mileage'],
        [18_00, 'travel', 'parking'],
      ),
    ).toBe(318_00);
  });
});

test('W-2 wages apply to their own year only', () => {
  const changes = [
    buildUpsert('taxSettings', getTaxSettingsId(LOCAL_USER_ID), {
      w2WagesCentsByYear: { 2026: 200_000_00 },
    }),
    buildIncome(10_000_00, '2025-02-01'),
    FIRST_PERIOD_PROFIT,
  ];

  expect(
    [2025, 2026].map(
      year =>
        summarizeChanges(year, ...changes).estimate.selfEmploymentTaxCents,
    ),
  ).toEqual([1_413_00, 268_00]);
});

test('a January payment for the previous year reduces what is left of that year', () => {
  const summary = summarizeChanges(
    2026,
    FIRST_PERIOD_PROFIT,
    buildTaxPayment(2_000_00, 2026, '2027-01-05'),
  );

  expect(summary.remainingCents).toBe(613_00);
});

test('the next payment includes what is unpaid from earlier periods', () => {
  const summary = summarizeChanges(
    2026,
    FIRST_PERIOD_PROFIT,
    buildIncome(10_000_00, '2026-05-01'),
    buildTaxPayment(2_000_00, 2026, '2026-04-15'),
  );

  expect(findNextPayment(summary, '2026-06-01')).toMatchObject({
    period: { dueDate: '2026-06-15', balanceCents: 3_226_00 },
    overdueCents: 613_00,
  });
});
