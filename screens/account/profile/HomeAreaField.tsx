import { useState, type ReactElement } from 'react';
import { PickerField } from '../../../components/inputs/PickerField';
import type { Area } from '../../../model/account/user';
import { HomeAreaModal } from './HomeAreaModal';

interface Props {
  areaName: string;
  onChange(area: Area | null): void;
}

export function HomeAreaField({ areaName, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectArea = (area: Area | null): void => {
    setIsOpen(false);
    onChange(area);
  };
  return (
    <>
      <PickerField
        label="Home area"
        hint="Other musicians see the town, never your address."
        valueText={areaName || null}
        placeholder="Not set"
        icon="map-marker-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HomeAreaModal
          areaName={areaName}
          onSelect={selectArea}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
