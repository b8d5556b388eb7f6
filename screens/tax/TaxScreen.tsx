import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { HelpDisclosure } from '../../components/feedback/HelpDisclosure';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { PaddedStack } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { Caption } from '../../components/text';
import { useTaxRecords } from '../../contexts/tax/useTaxRecords';
import { useToday } from '../../contexts/useNow';
import { formatCentsCompact } from '../../formatters/money';
import {
  listProfitSteps,
  listTaxNotices,
  listTaxSteps,
  TAX_DISCLAIMER,
} from '../../formatters/tax';
import { summarizeTaxYear } from '../../model/tax/summarizeTaxYear';
import { getDefaultTaxYear, listTaxYears } from '../../model/tax/taxYears';
import type { ScreenProps } from '../../navigation/routes';
import { CalculationSteps } from './CalculationSteps';
import { ExportBar } from './ExportBar';
import { NextPaymentMessage } from './NextPaymentMessage';
import { QuarterList } from './QuarterList';
import { TaxPaymentList } from './TaxPaymentList';
import { YearPicker } from './YearPicker';

export function TaxScreen({
  navigation,
  route,
}: ScreenProps<'Tax'>): ReactElement {
  const today = useToday();
  const records = useTaxRecords();
  const [defaultYear] = useState(() => getDefaultTaxYear(records, today));
  const year = route.params.year ?? defaultYear;
  const years = useMemo(() => listTaxYears(records, today), [records, today]);
  const summary = useMemo(
    () => summarizeTaxYear(year, records),
    [year, records],
  );

  return (
    <Screen>
      <HeaderPanel
        title="Tax"
        right={
          <IconButton
            icon="tune-variant"
            label="Tax rates"
            onPress={() => navigation.navigate('TaxSettings', { year })}
          />
        }
      >
        <YearPicker
          years={years}
          value={year}
          onChange={value => navigation.setParams({ year: value })}
        />
      </HeaderPanel>
      <ScrollContent>
        <SummaryPanel>
          <FigureRow
            figures={[
              {
                label: 'Estimate',
                value: formatCentsCompact(summary.estimate.totalCents),
              },
              { label: 'Paid', value: formatCentsCompact(summary.paidCents) },
              {
                label: 'Left to pay',
                value: formatCentsCompact(summary.remainingCents),
                color: summary.remainingCents > 0 ? 'warning' : undefined,
              },
            ]}
          />
          <Caption $align="center">{TAX_DISCLAIMER}</Caption>
        </SummaryPanel>
        <PaddedStack>
          <NextPaymentMessage summary={summary} today={today} />
        </PaddedStack>
        <QuarterList summary={summary} today={today} />
        <PaddedStack>
          {listTaxNotices(summary).map(notice => (
            <Caption key={notice}>{notice}</Caption>
          ))}
          <HelpDisclosure label="How it’s calculated">
            <CalculationSteps
              steps={listProfitSteps(summary.estimate.profit)}
            />
            <CalculationSteps steps={listTaxSteps(summary)} />
            <Caption>
              Federal tax only. It leaves out state tax, the standard deduction
              and credits.
            </Caption>
          </HelpDisclosure>
        </PaddedStack>
        <TaxPaymentList summary={summary} />
      </ScrollContent>
      <ExportBar key={year} summary={summary} today={today} />
    </Screen>
  );
}
