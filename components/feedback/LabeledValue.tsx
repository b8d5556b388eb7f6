import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Caption, Figure, RowTitle } from '../text';

/** The window width that one character of a large figure needs, with its share of the margins. */
const LARGE_CHARACTER_WIDTH = 16;

const Pair = styled.View`
  max-width: 100%;
`;

const WrappingRow = styled.View<{ $fontScale: number }>`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-around;
  row-gap: ${SPACING.small}px;
  column-gap: ${({ $fontScale }) => 12 * $fontScale}px;
`;

export interface LabeledValueProps {
  label: string;
  value: string;
  color?: ColorName;
  size?: 'large' | 'medium';
  align?: 'left' | 'center';
}

/** A value with its caption above it. */
export function LabeledValue({
  label,
  value,
  color,
  size = 'medium',
  align,
}: LabeledValueProps): ReactElement {
  const ValueText = size === 'large' ? Figure : RowTitle;
  return (
    <Pair accessible aria-label={`${label}: ${value}`}>
      <Caption $align={align}>{label}</Caption>
      <ValueText $align={align} $color={color}>
        {value}
      </ValueText>
    </Pair>
  );
}

/** Headline figures side by side. Long ones use smaller type, and wrap rather than clip. */
export function FigureRow({
  figures,
}: {
  figures: LabeledValueProps[];
}): ReactElement {
  const characterCount = figures.reduce(
    (count, { value }) => count + value.length,
    0,
  );
  const { width, fontScale } = useWindowDimensions();
  const size =
    characterCount * LARGE_CHARACTER_WIDTH * fontScale > width
      ? 'medium'
      : 'large';
  return (
    <WrappingRow $fontScale={fontScale}>
      {figures.map(figure => (
        <LabeledValue
          key={figure.label}
          {...figure}
          size={size}
          align="center"
        />
      ))}
    </WrappingRow>
  );
}
