import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Row } from '../../../components/layout/containers';
import { Caption } from '../../../components/text';
import { DAY_STATE_LABELS } from '../../../formatters/calendar';
import { SPACING } from '../../../theme/metrics';
import { DaySymbol, type SymbolKind } from './DaySymbol';

const LegendRow = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
  column-gap: ${SPACING.medium}px;
  padding: ${SPACING.small}px ${SPACING.medium}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.surface};
`;

const LegendItem = styled(Row)`
  gap: ${SPACING.tiny}px;
`;

export function Legend({
  kinds,
}: {
  kinds: readonly SymbolKind[];
}): ReactElement {
  return (
    <LegendRow>
      {kinds.map(kind => (
        <LegendItem key={kind}>
          <DaySymbol kind={kind} />
          <Caption>{kind === 'show' ? 'Show' : DAY_STATE_LABELS[kind]}</Caption>
        </LegendItem>
      ))}
    </LegendRow>
  );
}
