import { calculateSelfEmploymentTax } from '../../../model/tax/calculateSelfEmploymentTax';

function calculateDollars(
  taxYear: number,
  profit: number,
  wages = 0,
  rates = {},
) {
  const cents = calculateSelfEmploymentTax({
    taxYear,
    netProfitCents: profit * 100,
    w2WagesCents: wages * 100,
    seRate: 0.153,
    seBase: 0.9235,
    ...rates,
  });
  return cents / 100;
}

// From SelfEmploymentSpec.scala in the IRS's github.com/IRS-Public/tax-withholding-estimator (CC0).
test.each([
  [2026, 0, 20_000, 0],
  [2026, 10_000, 0, 1_413],
  [2026, 20_000, 0, 2_826],
  [2026, 100_000, 0, 14_129],
  [2026, 15_000, 74_000, 2_120],
  [2026, 24_210, 150_000, 3_420],
  [2026, 24_210, 200_000, 648],
  [2026, 100_000, 135_200, 8_791],
  [2025, 200_000, 0, 27_192],
  [2026, 200_000, 0, 28_234],
  [2027, 235_200, 0, 30_144],
  [2027, 100_000, 135_200, 9_758],
])(
  'in %i, a profit of %i with wages of %i owes the IRS’s figure, %i',
  (year, profit, wages, expected) => {
    expect(calculateDollars(year, profit, wages)).toBe(expected);
  },
);

test('net earnings of $399 owe nothing', () => {
  expect(calculateDollars(2026, 432)).toBe(0);
});

test('net earnings of exactly $400 are taxed', () => {
  expect(calculateDollars(2026, 433)).toBe(62);
});

test('a loss owes nothing', () => {
  expect(calculateDollars(2026, -5_000)).toBe(0);
});

test('a line of exactly half a dollar rounds up', () => {
  // 12.4% of $1,125 is $139.50, and 2.9% is $32.625.
  expect(calculateDollars(2026, 1_125, 0, { seBase: 1 })).toBe(173);
});

test('an edited seRate changes only the part that stops at the wage base', () => {
  expect(
    calculateDollars(2026, 10_000, 200_000, { seRate: 0.2, seBase: 1 }),
  ).toBe(290);
});

test('a year past the table uses the last known wage base', () => {
  expect(calculateDollars(2031, 235_200)).toBe(30_144);
});
