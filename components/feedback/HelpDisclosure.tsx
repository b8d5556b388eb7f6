import { useState, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { ButtonLabel, ButtonOutline } from '../buttons/Button';
import { Icon } from '../Icon';
import { PaddedStack, Stack } from '../layout/containers';

const Explanation = styled(PaddedStack)`
  border: 1px solid ${({ theme }) => theme.colors.border};
`;

interface Props {
  label: string;
  children: ReactNode;
}

/** An information button that expands to an explanation. */
export function HelpDisclosure({ label, children }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Stack>
      <ButtonOutline
        label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        $variant="muted"
      >
        <Icon name={isExpanded ? 'information' : 'information-outline'} />
        <ButtonLabel>{label}</ButtonLabel>
      </ButtonOutline>
      {isExpanded && <Explanation>{children}</Explanation>}
    </Stack>
  );
}
