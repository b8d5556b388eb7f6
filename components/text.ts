import styled from 'styled-components/native';
import { FONT_SIZES } from '../theme/metrics';
import type { ColorName } from '../theme/themes';

interface TextProps {
  $color?: ColorName;
  $align?: 'left' | 'center' | 'right';
}

export const Body = styled.Text<TextProps>`
  color: ${({ theme, $color = 'textPrimary' }) => theme.colors[$color]};
  text-align: ${({ $align = 'left' }) => $align};
  font-size: ${FONT_SIZES.body}px;
  font-weight: 300;
`;

export const RowTitle = styled(Body)`
  font-weight: 500;
`;

export const Figure = styled(RowTitle)`
  font-size: ${FONT_SIZES.figure}px;
`;

export const Title = styled(Body)`
  font-size: ${FONT_SIZES.title}px;
  font-weight: 400;
  text-align: center;
`;

export const Caption = styled(Body)`
  color: ${({ theme, $color = 'textSecondary' }) => theme.colors[$color]};
  font-size: ${FONT_SIZES.caption}px;
  font-weight: 400;
`;

export const Label = styled(Caption)`
  text-transform: uppercase;
`;
