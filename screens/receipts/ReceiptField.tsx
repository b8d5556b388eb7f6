import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { Columns } from '../../components/layout/Columns';
import { Stack } from '../../components/layout/containers';
import { useServices } from '../../contexts/AppContext';
import type { RecordEditor } from '../../contexts/editing/useRecordEditor';
import { useAddReceiptImage } from '../../contexts/receipts/useAddReceiptImage';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { CameraModal, type PhotoSource } from './CameraModal';
import { ReceiptThumbnail } from './ReceiptThumbnail';

export function ReceiptField({
  editor,
}: {
  editor: RecordEditor<'moneyEntry'>;
}): ReactElement {
  const { photos } = useServices();
  const addReceiptImage = useAddReceiptImage();
  const { runAction, errorMessage } = useAsyncAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { receiptId } = editor.values;

  const attachPhoto = (getPhoto: PhotoSource): Promise<boolean> =>
    runAction(async () => {
      const base64 = await getPhoto();
      if (base64 !== null) {
        editor.setFields({ receiptId: await addReceiptImage(base64) });
        setIsCameraOpen(false);
      }
    });

  return (
    <FieldFrame label="Receipt" error={errorMessage ?? undefined}>
      <Stack>
        {receiptId !== null && <ReceiptThumbnail receiptId={receiptId} />}
        <Columns>
          <Button
            label={receiptId === null ? 'Camera' : 'Retake'}
            icon="camera-outline"
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            label={receiptId === null ? 'Library' : 'Replace'}
            icon="image-outline"
            onPress={() => attachPhoto(photos.pickFromLibrary)}
          />
        </Columns>
      </Stack>
      {receiptId !== null && (
        <LinkButton
          label="Remove receipt"
          onPress={() => editor.setFields({ receiptId: null })}
        />
      )}
      {isCameraOpen && (
        <CameraModal
          onAttach={attachPhoto}
          errorMessage={errorMessage}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
