import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import {
  FieldFrame,
  type FieldFrameProps,
} from '../../components/inputs/FieldFrame';
import { Columns } from '../../components/layout/Columns';
import { Fill, Row } from '../../components/layout/containers';
import { Caption } from '../../components/text';
import { useHomePosition } from '../../contexts/account/useHomePosition';
import { useServices } from '../../contexts/AppContext';
import { isDeepEqual } from '../../model/common/comparison';
import type { Coordinates } from '../../model/common/coordinates';
import { MapPreview } from './MapPanel';
import { PinPickerModal } from './PinPickerModal';

const FAILURE_TITLES = {
  denied: 'Location is off for Gigtill',
  unavailable: 'Couldn’t tell where you are',
};

interface Props extends FieldFrameProps {
  value: Coordinates | null;
  onChange(value: Coordinates | null): void;
}

/** A position from the device's location or a dropped pin. */
export function PositionField({
  value,
  onChange,
  ...frame
}: Props): ReactElement {
  const { location, views } = useServices();
  const home = useHomePosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [failureTitle, setFailureTitle] = useState<string | null>(null);

  const selectPosition = (position: Coordinates): void => {
    setIsPickerOpen(false);
    setFailureTitle(null);
    onChange(position);
  };

  const selectCurrentPosition = async (): Promise<void> => {
    const result = await location.requestPosition();
    if (result.status === 'granted') {
      selectPosition(result.coordinates);
    } else {
      setFailureTitle(FAILURE_TITLES[result.status]);
    }
  };

  return (
    <FieldFrame {...frame}>
      {value && (
        <>
          <MapPreview label="the chosen spot" position={value} />
          <Row>
            <Fill>
              <Caption $color="textPrimary">
                {isDeepEqual(value, home)
                  ? 'Your home area'
                  : `Pinned at ${value.lat.toFixed(3)}, ${value.lng.toFixed(3)}`}
              </Caption>
            </Fill>
            <LinkButton
              label="Remove"
              accessibilityLabel="Remove pin"
              onPress={() => onChange(null)}
            />
          </Row>
        </>
      )}
      <Columns>
        <Button label="My location" onPress={selectCurrentPosition} />
        {views.Map && (
          <Button label="Drop a pin" onPress={() => setIsPickerOpen(true)} />
        )}
      </Columns>
      {failureTitle && (
        <StatusMessage
          tone="warning"
          title={failureTitle}
          detail={
            views.Map
              ? 'Drop a pin instead.'
              : 'Check Location in your phone’s Settings.'
          }
        />
      )}
      {isPickerOpen && (
        <PinPickerModal
          initialPosition={value}
          onSelect={selectPosition}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
