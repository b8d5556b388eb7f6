import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { Button } from '../../../components/buttons/Button';
import { PickerField } from '../../../components/inputs/PickerField';
import { BottomSheet } from '../../../components/layout/BottomSheet';
import { useServices } from '../../../contexts/AppContext';
import type { FieldBinding } from '../../../contexts/editing/useDraft';
import {
  COMMON_TIME_ZONES,
  formatTimeZone,
} from '../../../formatters/timeZones';
import { listDistinct } from '../../../model/common/collections';
import { FONT_SIZES, MIN_TOUCH_SIZE } from '../../../theme/metrics';

const ZonePicker = styled(Picker<string>)`
  min-height: ${MIN_TOUCH_SIZE}px;
  font-size: ${FONT_SIZES.body}px;
  color: ${({ theme }) => theme.colors.textPrimary};
  background-color: ${({ theme }) => theme.colors.background};
`;

export function TimeZoneField({
  value,
  onChange,
  error,
}: FieldBinding<string>): ReactElement {
  const { colors } = useTheme();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const timeZones = listDistinct([
    ...COMMON_TIME_ZONES,
    clock.getTimeZone(),
    value,
  ]);

  return (
    <>
      <PickerField
        label="Time zone"
        valueText={formatTimeZone(value)}
        placeholder="Choose"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title="Time zone at the venue"
          onClose={() => setIsOpen(false)}
        >
          <ZonePicker
            accessibilityLabel="Time zone"
            selectedValue={value}
            onValueChange={timeZone => onChange(timeZone)}
            itemStyle={{ color: colors.textPrimary }}
            dropdownIconColor={colors.accent}
          >
            {timeZones.map(timeZone => (
              <Picker.Item
                key={timeZone}
                value={timeZone}
                label={formatTimeZone(timeZone)}
              />
            ))}
          </ZonePicker>
          <Button
            label="Done"
            variant="primary"
            onPress={() => setIsOpen(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
