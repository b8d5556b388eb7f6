import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useServices } from '../../contexts/AppContext';
import { PaddedStack } from '../layout/containers';

export function LoadingList({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const { SkeletonList } = useServices().views;
  const { colors } = useTheme();
  return (
    <PaddedStack accessible role="progressbar" aria-label="Loading">
      <SkeletonList
        rowCount={rowCount}
        baseColor={colors.surface}
        highlightColor={colors.background}
      />
    </PaddedStack>
  );
}
