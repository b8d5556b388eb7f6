import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { LinkButton } from '../../components/buttons/LinkButton';
import { useServices } from '../../contexts/AppContext';
import { useOpenWebPage } from '../../contexts/useOpenWebPage';
import { SPACING } from '../../theme/metrics';

const WrappingRow = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${SPACING.large}px;
`;

export function LegalLinks(): ReactElement {
  const { serverUrl } = useServices();
  const openPage = useOpenWebPage();
  return (
    <WrappingRow>
      <LinkButton
        label="Terms of use"
        onPress={() => openPage(`${serverUrl}/legal/terms`)}
      />
      <LinkButton
        label="Privacy policy"
        onPress={() => openPage(`${serverUrl}/legal/privacy`)}
      />
    </WrappingRow>
  );
}
