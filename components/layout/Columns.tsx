import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';

const WrappingRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACING.small}px;
`;

const Column = styled.View<{ $minWidth: number }>`
  flex: 1 1 ${({ $minWidth }) => $minWidth}px;
`;

interface Props {
  children: ReactNode;
  /** The narrowest column at font scale 1. */
  minColumnWidth?: number;
}

/** Lays out buttons or fields in equal widths, and wraps them on a narrow screen or with large text. */
export function Columns({
  children,
  minColumnWidth = 136,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <WrappingRow>
      {Children.map(
        children,
        child =>
          child && (
            <Column $minWidth={minColumnWidth * fontScale}>{child}</Column>
          ),
      )}
    </WrappingRow>
  );
}
