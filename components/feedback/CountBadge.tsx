import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MAX_BAR_FONT_SCALE, FONT_SIZES, SPACING } from '../../theme/metrics';
import { Caption } from '../text';

const MAX_DISPLAYED_COUNT = 99;

const Circle = styled.View`
  min-width: 20px;
  min-height: 20px;
  padding: 0px ${SPACING.tiny}px;
  border-radius: 10px;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.highlight};
`;

const CountText = styled(Caption)`
  font-size: ${FONT_SIZES.tab}px;
  font-weight: 700;
`;

/** Returns `3`, or `99+` for a count that would not fit a badge. */
export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT
    ? `${MAX_DISPLAYED_COUNT}+`
    : String(count);
}

/** An unread count. The control around it carries the accessible label. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <Circle aria-hidden>
      <CountText
        $color="textOnHighlight"
        $align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {formatBadgeCount(count)}
      </CountText>
    </Circle>
  );
}
