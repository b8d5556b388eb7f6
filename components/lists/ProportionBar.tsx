import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';
import { Touchable } from '../buttons/Touchable';
import { Fill, Row } from '../layout/containers';
import { Caption } from '../text';

const Container = styled(Touchable)`
  gap: ${SPACING.tiny}px;
  min-height: 44px;
`;

const Bar = styled.View<{ $color: ColorName; $proportion: number }>`
  height: 20px;
  min-width: 2px;
  width: ${({ $proportion }) => Math.round($proportion * 100)}%;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

interface Props {
  label: string;
  valueText: string;
  /** The bar's share of the full width, from 0 to 1. */
  proportion: number;
  color: ColorName;
  onPress(): void;
}

export function ProportionBar({
  label,
  valueText,
  proportion,
  color,
  onPress,
}: Props): ReactElement {
  return (
    <Container label={`${label}: ${valueText}`} onPress={onPress}>
      <Row>
        <Fill>
          <Caption $color="textPrimary" numberOfLines={1}>
            {label}
          </Caption>
        </Fill>
        <Caption $color="textPrimary">{valueText}</Caption>
      </Row>
      <Bar $color={color} $proportion={proportion} />
    </Container>
  );
}
