import type { ComponentType } from 'react';
import type { CameraProps } from './CameraProps';
import type { MapProps } from './MapProps';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, and `HH:MM` for a time. */
  value: string;
  onChange(value: string): void;
  colorScheme: 'dark' | 'light';
}

export interface SkeletonListProps {
  rowCount: number;
  baseColor: string;
  highlightColor: string;
}

/** Views that only a phone can draw. */
export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Camera: ComponentType<CameraProps>;
  /** Null in a build that has no map provider. */
  Map: ComponentType<MapProps> | null;
  SkeletonList: ComponentType<SkeletonListProps>;
}
