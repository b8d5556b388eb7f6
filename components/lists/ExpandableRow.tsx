import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../Icon';
import { PaddedStack } from '../layout/containers';
import { ListRow, type ListRowProps } from './ListRow';

const Details = styled(PaddedStack)`
  padding-top: 0px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

interface Props extends Omit<
  ListRowProps,
  'onPress' | 'trailing' | 'isExpanded' | 'isChecked'
> {
  isInitiallyExpanded?: boolean;
  /** The details and actions that a tap reveals. */
  children: ReactNode;
}

export function ExpandableRow({
  isInitiallyExpanded = false,
  children,
  ...row
}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <ListRow
        {...row}
        isExpanded={isExpanded}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Details>{children}</Details>}
    </>
  );
}
