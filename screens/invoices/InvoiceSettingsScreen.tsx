import type { ReactElement } from 'react';
import { NumberField } from '../../components/inputs/NumberField';
import {
  MultilineTextField,
  TextField,
} from '../../components/inputs/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { SaveBar } from '../../components/layout/SaveBar';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { parseStartNumber } from '../../model/invoices/invoiceNumbers';
import {
  DEFAULT_INVOICE_SETTINGS,
  getInvoiceSettingsId,
} from '../../model/invoices/invoiceSettings';

export function InvoiceSettingsScreen(): ReactElement {
  const { userId } = useAccount();
  const user = useRecord('user', userId);
  const editor = useRecordEditor({
    type: 'invoiceSettings',
    recordId: getInvoiceSettingsId(userId),
    defaults: DEFAULT_INVOICE_SETTINGS,
  });
  return (
    <EditorScreen
      title="Invoice Settings"
      hasErrors={editor.hasErrors}
      footer={<SaveBar onSave={editor.saveAndLeave} />}
    >
      <TextField
        label="Business name"
        placeholder={user?.name}
        hint="Leave it blank to use your own name."
        autoCapitalize="words"
        {...editor.bindField('businessName')}
      />
      <MultilineTextField
        label="Address and contact"
        placeholder="Street, city, phone, email"
        {...editor.bindField('businessAddress')}
      />
      <MultilineTextField
        label="How to pay"
        placeholder="Checks payable to…"
        hint="The Cash App and PayPal names in your profile are added below this."
        {...editor.bindField('paymentInstructions')}
      />
      <NumberField
        label="Start numbers at"
        inputMode="numeric"
        hint="Numbers only count up, so a start below your latest invoice changes nothing."
        parseText={parseStartNumber}
        formatValue={String}
        {...editor.bindField('startNumber')}
      />
    </EditorScreen>
  );
}
