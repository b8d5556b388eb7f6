import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Caption } from '../../components/text';
import { useReceiptImage } from '../../contexts/receipts/useReceiptImage';
import { ReceiptViewer } from './ReceiptViewer';

const Thumbnail = styled.Image`
  width: 100%;
  height: 180px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A receipt's photo, downloaded if this device lacks it. A tap opens it at full screen. */
export function ReceiptThumbnail({
  receiptId,
}: {
  receiptId: string;
}): ReactElement {
  const { uriQuery, refusalMessage } = useReceiptImage(receiptId);
  const [isViewing, setIsViewing] = useState(false);

  if (uriQuery.status === 'loading') {
    return <Caption>Loading the photo…</Caption>;
  }
  if (uriQuery.status === 'failed') {
    return (
      <>
        <StatusMessage
          tone="warning"
          title="The photo isn’t on this phone"
          detail={uriQuery.errorMessage}
        />
        <Button label="Retry" onPress={uriQuery.reload} />
      </>
    );
  }
  return (
    <>
      <Touchable label="View receipt" onPress={() => setIsViewing(true)}>
        <Thumbnail source={{ uri: uriQuery.data }} resizeMode="contain" />
      </Touchable>
      {refusalMessage !== undefined && (
        <StatusMessage
          tone="warning"
          title="Only on this phone"
          detail={refusalMessage}
        />
      )}
      {isViewing && (
        <ReceiptViewer
          uri={uriQuery.data}
          onClose={() => setIsViewing(false)}
        />
      )}
    </>
  );
}
