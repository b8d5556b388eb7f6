import { getWageBase } from './annualLimits';
import { DEFAULT_TAX_SETTINGS } from './taxSettings';
import { multiplyToWholeDollars } from './wholeDollars';

const MEDICARE_RATE = 0.029;
export const MIN_NET_EARNINGS_CENTS = 400_00;

interface SelfEmploymentInput {
  taxYear: number;
  netProfitCents: number;
  w2WagesCents?: number;
  seRate?: number;
  seBase?: number;
}

/** Lines 4a, 10 and 11 of Schedule SE, each in whole dollars. */
export interface ScheduleSe {
  netEarningsCents: number;
  socialSecurityCents: number;
  medicareCents: number;
}

export function calculateScheduleSe({
  taxYear,
  netProfitCents,
  w2WagesCents = 0,
  seRate = DEFAULT_TAX_SETTINGS.seRate,
  seBase = DEFAULT_TAX_SETTINGS.seBase,
}: SelfEmploymentInput): ScheduleSe {
  const netEarningsCents = multiplyToWholeDollars(
    Math.max(0, netProfitCents),
    seBase,
  );
  if (netEarningsCents < MIN_NET_EARNINGS_CENTS) {
    return { netEarningsCents, socialSecurityCents: 0, medicareCents: 0 };
  }
  const remainingWageBaseCents = Math.max(
    0,
    getWageBase(taxYear).value - w2WagesCents,
  );
  const medicareRate = Math.min(seRate, MEDICARE_RATE);
  return {
    netEarningsCents,
    socialSecurityCents: multiplyToWholeDollars(
      Math.min(netEarningsCents, remainingWageBaseCents),
      seRate - medicareRate,
    ),
    medicareCents: multiplyToWholeDollars(netEarningsCents, medicareRate),
  };
}

/** Returns line 12 of Schedule SE, in cents. */
export function calculateSelfEmploymentTax(input: SelfEmploymentInput): number {
  const { socialSecurityCents, medicareCents } = calculateScheduleSe(input);
  return socialSecurityCents + medicareCents;
}
