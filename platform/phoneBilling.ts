// SKELETON
import type { Billing } from '../services/device/Billing';

export const phoneBilling = {} as Billing;
