import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Stack } from '../../components/layout/containers';
import { Caption, RowTitle } from '../../components/text';
import type { CalculationStep } from '../../formatters/tax';
import { SPACING } from '../../theme/metrics';

const StepRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${SPACING.small}px;
`;

// The automatic margin keeps a value on the right after it wraps.
const ValueSlot = styled.View`
  margin-left: auto;
`;

export function CalculationSteps({
  steps,
}: {
  steps: readonly CalculationStep[];
}): ReactElement {
  return (
    <Stack>
      {steps.map(({ label, value, detail, isResult }) => {
        const StepText = isResult ? RowTitle : Caption;
        return (
          <View key={label}>
            <StepRow accessible aria-label={`${label}: ${value}`}>
              <StepText $color="textPrimary">{label}</StepText>
              <ValueSlot>
                <StepText $color="textPrimary">{value}</StepText>
              </ValueSlot>
            </StepRow>
            {detail ? <Caption>{detail}</Caption> : null}
          </View>
        );
      })}
    </Stack>
  );
}
