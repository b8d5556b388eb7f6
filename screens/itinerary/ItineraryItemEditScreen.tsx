import type { ReactElement } from 'react';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { TextField } from '../../components/inputs/TextField';
import { TimeInput } from '../../components/inputs/TimeInput';
import { RecordEditorScreen } from '../../components/layout/RecordEditorScreen';
import { useRecord, useTable } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { getNextOrder } from '../../model/common/ordering';
import type { Show } from '../../model/shows/show';
import type { ScreenProps } from '../../navigation/routes';

interface FormProps {
  show: Show;
  itemId: string | undefined;
}

function ItineraryItemForm({ show, itemId }: FormProps): ReactElement {
  const items = useTable('itineraryItem').listByShow(show.id);
  const editor = useRecordEditor({
    type: 'itineraryItem',
    recordId: itemId,
    defaults: {
      showId: show.id,
      label: '',
      time: show.setStart,
      order: getNextOrder(items),
    },
  });
  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Item"
      deletionMessage="It leaves the itinerary for everyone in the lineup."
    >
      <TextField
        label="What happens"
        placeholder="Doors, dinner, load-out"
        {...editor.bindField('label')}
      />
      <TimeInput
        label="Time"
        hint="The time at the venue."
        {...editor.bindField('time')}
      />
    </RecordEditorScreen>
  );
}

export function ItineraryItemEditScreen({
  route,
}: ScreenProps<'ItineraryItemEdit'>): ReactElement {
  const show = useRecord('show', route.params.showId);
  return show ? (
    <ItineraryItemForm show={show} itemId={route.params.itemId} />
  ) : (
    <MissingRecordScreen title="Itinerary" />
  );
}
