import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HelpDisclosure } from '../../../components/feedback/HelpDisclosure';
import { AmountField } from '../../../components/inputs/NumberField';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { Caption, RowTitle } from '../../../components/text';
import type { Draft } from '../../../contexts/editing/useDraft';
import { PAYMENT_ROLE_LABELS } from '../../../formatters/lineup';
import {
  PAYMENT_ROLES,
  type PaymentRole,
} from '../../../model/lineup/lineupMember';
import type { Terms } from '../../../model/lineup/terms';
import { InstrumentField } from './InstrumentField';

const PAYMENT_ROLE_OPTIONS = buildOptions(PAYMENT_ROLES, PAYMENT_ROLE_LABELS);

const PAYMENT_ROLE_DESCRIPTIONS: Record<PaymentRole, string> = {
  paidByLeader:
    'Their pay comes out of your fee. After the show you owe it, or the payer does if there is one.',
  paidByVenue:
    'The venue pays them directly. You owe nothing, and they record it themselves.',
  payer:
    'They pay the band for you. You owe them their own pay plus what they pass on. There can be only one.',
  unpaid: 'They sit in for free, and nothing is owed.',
};

interface Props {
  bindField: Draft<Terms>['bindField'];
  /** The result of `describePayerConflict` for the current values. */
  payerConflict: string | undefined;
}

export function TermsFields({ bindField, payerConflict }: Props): ReactElement {
  const paymentRole = bindField('paymentRole');
  const agreedPay = bindField('agreedPayCents');

  return (
    <>
      <OptionField
        label="Payment role"
        options={PAYMENT_ROLE_OPTIONS}
        columnCount={2}
        {...paymentRole}
        error={payerConflict}
      />
      <HelpDisclosure label="Who pays whom?">
        {PAYMENT_ROLES.map(role => (
          <View key={role}>
            <RowTitle>{PAYMENT_ROLE_LABELS[role]}</RowTitle>
            <Caption>{PAYMENT_ROLE_DESCRIPTIONS[role]}</Caption>
          </View>
        ))}
      </HelpDisclosure>
      {(paymentRole.value !== 'unpaid' || agreedPay.error !== undefined) && (
        <AmountField label="Agreed pay" {...agreedPay} />
      )}
      <InstrumentField {...bindField('instrument')} />
    </>
  );
}
