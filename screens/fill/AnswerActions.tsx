import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Columns } from '../../components/layout/Columns';
import { ConflictWarnings } from '../../components/shows/ConflictWarnings';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useFailureAlert } from '../../contexts/fill/useFailureAlert';
import { useFillRequestApi } from '../../contexts/fill/useFillRequestApi';
import type {
  FillAnswer,
  ReceivedFillRequest,
} from '../../model/fill/fillRequest';
import { findConflicts } from '../../model/shows/findConflicts';

/** Accept and Decline for an open request, below any double-booking warning. */
export function AnswerActions({
  request,
}: {
  request: ReceivedFillRequest;
}): ReactElement {
  const navigation = useNavigation();
  const { userId, recordStore } = useAccount();
  const { answerRequest } = useFillRequestApi();
  const showFailure = useFailureAlert();
  const tables = useTables('show', 'lineupMember', 'availability');
  const conflicts = useMemo(
    () => findConflicts(request, tables, userId),
    [request, tables, userId],
  );
  const hasConflict = conflicts.length > 0;

  const sendAnswer = async (answer: FillAnswer): Promise<void> => {
    try {
      await answerRequest(request.id, answer);
    } catch (error) {
      showFailure(`Couldn’t ${answer}`, error);
      return;
    }
    const requests = recordStore.getState().tables.fillRequest;
    const showId = requests.getById(request.id)?.showId;
    if (showId) {
      navigation.navigate('ShowDetail', { showId });
    }
  };

  return (
    <>
      <ConflictWarnings conflicts={conflicts} />
      <Columns>
        <Button
          label={hasConflict ? 'Accept anyway' : 'Accept'}
          variant={hasConflict ? 'warning' : 'primary'}
          onPress={() => sendAnswer('accept')}
        />
        {request.answer === null && (
          <Button
            label="Decline"
            variant="destructive"
            onPress={() => sendAnswer('decline')}
          />
        )}
      </Columns>
    </>
  );
}
