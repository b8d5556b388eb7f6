import { AfterShowScreen } from '../../screens/money/afterShow/AfterShowScreen';
import { TaxPaymentEditScreen } from '../../screens/tax/TaxPaymentEditScreen';
import { TaxScreen } from '../../screens/tax/TaxScreen';
import { TaxSettingsScreen } from '../../screens/tax/TaxSettingsScreen';
import { Stack } from '../Stack';

export type TaxRoutes = {
  Tax: { year?: number };
  TaxSettings: { year: number };
  TaxPaymentEdit: { year: number; paymentId?: string };
  AfterShow: { showId: string };
};

export const TAX_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="Tax" component={TaxScreen} />
    <Stack.Screen name="TaxSettings" component={TaxSettingsScreen} />
    <Stack.Screen name="TaxPaymentEdit" component={TaxPaymentEditScreen} />
    <Stack.Screen name="AfterShow" component={AfterShowScreen} />
  </Stack.Group>
);
