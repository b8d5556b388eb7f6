import type { ReactElement } from 'react';
import { AmountField, NumberField } from '../../components/inputs/NumberField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { SaveBar } from '../../components/layout/SaveBar';
import { useAccount } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { formatPercent } from '../../formatters/tax';
import {
  DEFAULT_TAX_SETTINGS,
  getTaxSettingsId,
  parsePercent,
} from '../../model/tax/taxSettings';
import type { ScreenProps } from '../../navigation/routes';

const RATE_FIELDS = [
  {
    name: 'incomeTaxRate',
    label: 'Income tax rate',
    description: 'What you expect to pay on your profit.',
  },
  {
    name: 'seRate',
    label: 'Self-employment tax rate',
    description: 'Social Security plus Medicare.',
  },
  {
    name: 'seBase',
    label: 'Share of profit taxed',
    description: 'The part that self-employment tax applies to.',
  },
] as const;

export function TaxSettingsScreen({
  route,
}: ScreenProps<'TaxSettings'>): ReactElement {
  const { year } = route.params;
  const editor = useRecordEditor({
    type: 'taxSettings',
    recordId: getTaxSettingsId(useAccount().userId),
    defaults: DEFAULT_TAX_SETTINGS,
  });
  const { [year]: wagesCents, ...otherYearsWages } =
    editor.values.w2WagesCentsByYear;
  const setWages = (cents: number | null): void =>
    editor.setFields({
      w2WagesCentsByYear:
        cents === null || cents === 0
          ? otherYearsWages
          : { ...otherYearsWages, [year]: cents },
    });

  return (
    <EditorScreen
      title="Tax Rates"
      hasErrors={editor.hasErrors}
      footer={<SaveBar onSave={editor.saveAndLeave} />}
    >
      {RATE_FIELDS.map(({ name, label, description }) => (
        <NumberField
          key={name}
          label={label}
          hint={`${description} The default is ${formatPercent(DEFAULT_TAX_SETTINGS[name])}.`}
          parseText={parsePercent}
          formatValue={formatPercent}
          {...editor.bindField(name)}
        />
      ))}
      <AmountField
        label={`W-2 wages in ${year}`}
        hint="Optional. Wages from a job count toward the Social Security limit first. The rates above apply to every year."
        value={wagesCents ?? null}
        error={editor.errors.w2WagesCentsByYear}
        onChange={setWages}
      />
    </EditorScreen>
  );
}
