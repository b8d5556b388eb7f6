import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ActionBar } from '../../components/layout/ActionBar';
import { useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useFailureAlert } from '../../contexts/fill/useFailureAlert';
import { useFillRequestApi } from '../../contexts/fill/useFillRequestApi';
import {
  canRequestFill,
  getFillStatus,
  type SentFillRequest,
} from '../../model/fill/fillRequest';

interface Props {
  request: SentFillRequest;
  now: number;
}

export function SentRequestActions({ request, now }: Props): ReactElement {
  const { id, showId, instrument, payCents, message } = request;
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { cancelRequest } = useFillRequestApi();
  const showFailure = useFailureAlert();
  const show = useRecord('show', showId);
  const status = getFillStatus(request, now);

  const confirmCancellation = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Cancel this request?',
      message: 'The musicians you asked can no longer accept it.',
      confirmLabel: 'Cancel request',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      await cancelRequest(id).catch(error =>
        showFailure('Couldn’t cancel', error),
      );
    }
  };

  return (
    <ActionBar>
      {status === 'open' && (
        <Button
          label="Cancel request"
          variant="destructive"
          onPress={confirmCancellation}
        />
      )}
      {status === 'filled' && show && (
        <Button
          label="Open lineup"
          variant="primary"
          onPress={() =>
            navigation.navigate('Lineup', { showId }, { pop: true })
          }
        />
      )}
      {status === 'cancelled' && show && canRequestFill(show, now) && (
        <Button
          label="Ask again"
          variant="primary"
          onPress={() =>
            navigation.navigate('FillRequestCreate', {
              showId,
              instrument,
              payCents,
              message,
            })
          }
        />
      )}
    </ActionBar>
  );
}
