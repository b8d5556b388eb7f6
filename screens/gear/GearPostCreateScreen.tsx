import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/inputs/TextField';
import { EditorScreen } from '../../components/layout/EditorScreen';
import { SendBar } from '../../components/layout/SendBar';
import { useHomePosition } from '../../contexts/account/useHomePosition';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useDiscardGuard } from '../../contexts/editing/useDiscardGuard';
import { useDraft } from '../../contexts/editing/useDraft';
import { useGearApi } from '../../contexts/gear/useGearApi';
import { formatCount } from '../../formatters/text';
import {
  createGearPostSchema,
  getDefaultDeadline,
  MAX_ITEM_LENGTH,
} from '../../model/gear/gearPost';
import { PositionField } from '../map/PositionField';
import { DeadlineFields } from './DeadlineFields';

export function GearPostCreateScreen(): ReactElement {
  const { dialogs } = useServices();
  const { generateId, getServerTime } = useAccount();
  const gearApi = useGearApi();
  const home = useHomePosition();
  const [id] = useState(generateId);
  const draft = useDraft({
    item: '',
    neededBy: getDefaultDeadline(getServerTime()),
    position: home,
  });
  const leaveScreen = useDiscardGuard(draft.isDirty);

  const sendPost = async (): Promise<void> => {
    const fields = draft.parseValues(createGearPostSchema(getServerTime()));
    if (fields) {
      const { notifiedCount } = await gearApi.createPost(id, fields);
      leaveScreen();
      dialogs.showAlert({
        title: 'Posted',
        message:
          notifiedCount === 0
            ? 'No one near there is on Gigtill yet, so ask around too.'
            : `We told ${formatCount(notifiedCount, 'musician')} nearby.`,
      });
    }
  };

  return (
    <EditorScreen
      title="Ask for Gear"
      hasErrors={draft.hasErrors}
      footer={<SendBar label="Post" onSend={sendPost} />}
    >
      <TextField
        label="What you need"
        placeholder="Bass amp, 200 W or more"
        maxLength={MAX_ITEM_LENGTH}
        {...draft.bindField('item')}
      />
      <DeadlineFields {...draft.bindField('neededBy')} />
      <PositionField
        label="Where"
        hint="Others see the area, never the exact spot."
        {...draft.bindField('position')}
      />
    </EditorScreen>
  );
}
