import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { Caption } from '../../components/text';
import { useHomePosition } from '../../contexts/account/useHomePosition';
import type { Coordinates } from '../../model/common/coordinates';
import { getPinPickerRegion } from '../../model/common/mapRegion';
import { MapPanel } from './MapPanel';

interface Props {
  initialPosition: Coordinates | null;
  onSelect(position: Coordinates): void;
  onClose(): void;
}

export function PinPickerModal({
  initialPosition,
  onSelect,
  onClose,
}: Props): ReactElement {
  const home = useHomePosition();
  const [position, setPosition] = useState(initialPosition);
  return (
    <ModalScreen
      title="Drop a Pin"
      toolbar={
        <Caption $align="center">Tap the map where the pin goes.</Caption>
      }
      onClose={onClose}
    >
      <MapPanel
        region={getPinPickerRegion(initialPosition, home)}
        pins={position ? [{ id: 'choice', label: 'Here', position }] : []}
        onPressPosition={setPosition}
      />
      <ActionBar>
        <Button
          label="Use this spot"
          variant="primary"
          disabled={position === null}
          onPress={() => position && onSelect(position)}
        />
      </ActionBar>
    </ModalScreen>
  );
}
