import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import markImage from '../assets/mark.png';

const MarkImage = styled.Image`
  width: 120px;
  height: 120px;
  align-self: center;
`;

export function BrandMark(): ReactElement {
  const { colors } = useTheme();
  return <MarkImage source={markImage} tintColor={colors.accent} aria-hidden />;
}
