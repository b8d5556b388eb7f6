import type { ReactElement, ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AlertCaption } from '../feedback/AlertCaption';
import { Caption, Label } from '../text';

/** The square box of every input. */
export const inputBoxStyle = css<{ $hasError?: boolean }>`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${SPACING.small}px 12px;
  border: 1px solid
    ${({ theme, $hasError }) => ($hasError ? theme.colors.danger : theme.colors.border)};
  background-color: ${({ theme }) => theme.colors.background};
`;

const Frame = styled.View`
  gap: ${SPACING.tiny}px;
`;

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Frame>
      <Label>{label}</Label>
      {children}
      {error ? <AlertCaption $color="danger">{error}</AlertCaption> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Frame>
  );
}
