import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { ActionBar } from '../../components/layout/ActionBar';
import { Fill, PaddedStack } from '../../components/layout/containers';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useServices } from '../../contexts/AppContext';
import { useCamera } from '../../contexts/receipts/useCamera';

const FAILURE_TEXTS = {
  denied: {
    title: 'Camera access is off',
    message:
      'Choose a photo from your library, or allow the camera for Gigtill in your phone’s settings.',
  },
  unavailable: {
    title: 'The camera isn’t available',
    message: 'Choose a photo from your library instead.',
  },
};

/** Resolves to a photo as base64, or to null if the user cancels. */
export type PhotoSource = () => Promise<string | null>;

interface Props {
  onAttach(getPhoto: PhotoSource): Promise<unknown>;
  errorMessage: string | null;
  onClose(): void;
}

export function CameraModal({
  onAttach,
  errorMessage,
  onClose,
}: Props): ReactElement {
  const { photos, views } = useServices();
  const { cameraProps, failure, capturePhoto } = useCamera();
  return (
    <ModalScreen title="Camera" onClose={onClose}>
      {failure ? (
        <ScrollContent>
          <EmptyState icon="camera-off-outline" {...FAILURE_TEXTS[failure]} />
        </ScrollContent>
      ) : (
        <Fill>
          <views.Camera {...cameraProps} />
        </Fill>
      )}
      {errorMessage !== null && (
        <PaddedStack>
          <StatusMessage tone="error" title={errorMessage} />
        </PaddedStack>
      )}
      <ActionBar>
        {failure ? (
          <Button
            label="Choose from library"
            icon="image-outline"
            variant="primary"
            onPress={() => onAttach(photos.pickFromLibrary)}
          />
        ) : (
          <Button
            label="Take photo"
            icon="camera-outline"
            variant="primary"
            onPress={() => onAttach(capturePhoto)}
          />
        )}
      </ActionBar>
    </ModalScreen>
  );
}
