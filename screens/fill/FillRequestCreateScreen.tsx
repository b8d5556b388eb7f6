import { useState, type ReactElement } from 'react';
import { AmountField } from '../../components/inputs/NumberField';
import { PickerField } from '../../components/inputs/PickerField';
import { MultilineTextField } from '../../components/inputs/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { SendBar } from '../../components/layout/SendBar';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useDraft } from '../../contexts/editing/useDraft';
import { useFillRequestApi } from '../../contexts/fill/useFillRequestApi';
import { formatDistance } from '../../formatters/text';
import { fillRequestFieldsSchema } from '../../model/fill/fillRequest';
import type { ScreenProps } from '../../navigation/routes';
import { InstrumentField } from '../lineup/players/InstrumentField';
import { FillShowField } from './FillShowField';

export function FillRequestCreateScreen({
  navigation,
  route: { params },
}: ScreenProps<'FillRequestCreate'>): ReactElement {
  const { userId, generateId } = useAccount();
  const user = useRecord('user', userId);
  const { sendRequest } = useFillRequestApi();
  // Every attempt has the same id, so a retry after a lost response asks nobody twice.
  const [id] = useState(generateId);
  const draft = useDraft({
    showId: params.showId ?? null,
    instrument: params.instrument ?? '',
    payCents: params.payCents ?? null,
    message: params.message ?? '',
  });
  const leaveScreen = useDiscardGuard(draft.isDirty);

  const sendDraft = async (): Promise<void> => {
    const fields = draft.parseValues(fillRequestFieldsSchema);
    if (fields) {
      await sendRequest({ id, ...fields });
      leaveScreen(() =>
        navigation.replace('FillRequest', { fillRequestId: id }),
      );
    }
  };

  return (
    <EditorScreen
      title="Find a Sub"
      hasErrors={draft.hasErrors}
      footer={<SendBar label="Send request" onSend={sendDraft} />}
    >
      <FillShowField {...draft.bindField('showId')} />
      <AmountField
        label="Pay"
        hint="The first to accept joins the lineup at this pay."
        {...draft.bindField('payCents')}
      />
      <InstrumentField {...draft.bindField('instrument')} />
      <MultilineTextField
        label="Message"
        placeholder="Style, charts, load-in time"
        hint="They also see the date, times and venue name."
        {...draft.bindField('message')}
      />
      <PickerField
        label="Ask musicians within"
        icon="chevron-right"
        placeholder="Set your home area"
        valueText={
          user && user.homeLat !== null
            ? `${formatDistance(user.radiusKm)} of ${user.areaName || 'home'}`
            : null
        }
        onPress={() => navigation.navigate('Profile')}
      />
    </EditorScreen>
  );
}
