import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row, Stack } from '../../components/layout/containers';
import { Caption } from '../../components/text';
import { SPACING } from '../../theme/metrics';

const WrappingRow = styled(Row)`
  flex-wrap: wrap;
`;

const PartText = styled(Caption)`
  max-width: 100%;
  padding: ${SPACING.tiny}px ${SPACING.small}px;
  color: ${({ theme }) => theme.colors.textOnHighlight};
  background-color: ${({ theme }) => theme.colors.highlight};
`;

export function UnparsedParts({
  parts,
}: {
  parts: readonly string[];
}): ReactElement | null {
  if (parts.length === 0) {
    return null;
  }
  return (
    <Stack>
      <Caption>Not understood, so it goes in the notes:</Caption>
      <WrappingRow>
        {parts.map((part, index) => (
          <PartText key={index}>{part}</PartText>
        ))}
      </WrappingRow>
    </Stack>
  );
}
