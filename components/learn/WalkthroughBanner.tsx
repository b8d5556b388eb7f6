import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  WalkthroughContext,
  type WalkthroughRun,
} from '../../contexts/learn/WalkthroughContext';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/metrics';
import { LinkButton } from '../buttons/LinkButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Fill, Row } from '../layout/containers';
import { Body, Label, RowTitle } from '../text';

const Box = styled.View`
  margin: ${SPACING.small}px ${SPACING.small}px 0px;
  padding: 0px 12px ${SPACING.small}px;
  border: 2px solid ${({ theme }) => theme.colors.warning};
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const SpacedRow = styled(Row)`
  gap: ${SPACING.medium}px;
`;

/** The instruction of the current step, above the screen that it refers to. */
export function WalkthroughBanner({
  run,
}: {
  run: WalkthroughRun;
}): ReactElement {
  const { steps, conclusion } = run.walkthrough;
  const step = steps.at(run.stepIndex);
  const text = step?.instruction ?? conclusion;
  // Every mounted screen has a banner.
  useAnnouncement(useIsFocused() ? text : null);
  // The context is reset, because the banner's own controls must always respond.
  return (
    <WalkthroughContext value={null}>
      <Box>
        <SpacedRow>
          <Fill>
            <Label $color="warning" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {step
                ? `Practice · ${run.stepIndex + 1} of ${steps.length}`
                : 'Practice · done'}
            </Label>
          </Fill>
          <LinkButton label="Restart" onPress={run.restart} />
          <LinkButton label={step ? 'Leave' : 'Finish'} onPress={run.exit} />
        </SpacedRow>
        <Body maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{text}</Body>
        {step?.text ? (
          <SpacedRow>
            <Fill>
              <RowTitle maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {step.text}
              </RowTitle>
            </Fill>
            <LinkButton label="Type it for me" onPress={run.requestAutofill} />
          </SpacedRow>
        ) : null}
      </Box>
    </WalkthroughContext>
  );
}
