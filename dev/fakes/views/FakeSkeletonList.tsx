import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SkeletonListProps } from '../../../services/device/NativeViews';

const styles = StyleSheet.create({ row: { height: 56, borderRadius: 4 } });

export function FakeSkeletonList({
  rowCount,
  baseColor,
}: SkeletonListProps): ReactElement {
  return (
    <>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[styles.row, { backgroundColor: baseColor }]}
        />
      ))}
    </>
  );
}
