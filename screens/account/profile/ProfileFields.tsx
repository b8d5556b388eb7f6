import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { FieldFrame } from '../../../components/inputs/FieldFrame';
import { MultiOptionGrid } from '../../../components/inputs/OptionGrid';
import { TextField } from '../../../components/inputs/TextField';
import type { RecordEditor } from '../../../contexts/editing/useRecordEditor';
import { formatDistance, formatInstrument } from '../../../formatters/text';
import { INSTRUMENTS } from '../../../model/account/instruments';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { HomeAreaField } from './HomeAreaField';

const INSTRUMENT_OPTIONS = INSTRUMENTS.map(value => ({
  value,
  label: formatInstrument(value),
}));

const RadiusSlider = styled(Slider)`
  height: ${MIN_TOUCH_SIZE}px;
`;

export function ProfileFields({
  editor,
}: {
  editor: RecordEditor<'user'>;
}): ReactElement {
  const { colors } = useTheme();
  const { values, setFields, bindField } = editor;
  return (
    <>
      <TextField
        label="Name"
        autoComplete="name"
        autoCapitalize="words"
        {...bindField('name')}
      />
      <HomeAreaField
        areaName={values.areaName}
        onChange={area =>
          setFields({
            areaName: area?.name ?? '',
            homeLat: area?.lat ?? null,
            homeLng: area?.lng ?? null,
          })
        }
      />
      <FieldFrame
        label="Search radius"
        hint={`Look for musicians within ${formatDistance(values.radiusKm)}.`}
      >
        <RadiusSlider
          aria-label="Search radius"
          minimumValue={5}
          maximumValue={200}
          step={5}
          value={editor.initialValues.radiusKm}
          onValueChange={radiusKm => setFields({ radiusKm })}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
        />
      </FieldFrame>
      <FieldFrame label="Instruments">
        <MultiOptionGrid
          options={INSTRUMENT_OPTIONS}
          {...bindField('instruments')}
        />
      </FieldFrame>
    </>
  );
}
