import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type { SkeletonListProps } from '../../services/device/NativeViews';

export function PhoneSkeletonList({
  rowCount,
  baseColor,
  highlightColor,
}: SkeletonListProps): ReactElement {
  return (
    <SkeletonPlaceholder
      backgroundColor={baseColor}
      highlightColor={highlightColor}
      borderRadius={4}
    >
      <SkeletonPlaceholder.Item gap={16}>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonPlaceholder.Item key={index} height={56} />
        ))}
      </SkeletonPlaceholder.Item>
    </SkeletonPlaceholder>
  );
}
