import type { ReactElement } from 'react';
import { DuplicateSuggestions } from '../../components/feedback/DuplicateSuggestions';
import { DirectoryField } from '../../components/inputs/DirectoryField';
import { MilesField } from '../../components/inputs/MilesField';
import {
  MultilineTextField,
  TextField,
} from '../../components/inputs/TextField';
import { RecordEditorScreen } from '../../components/layout/RecordEditorScreen';
import { useRecord, useTable } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { buildPosition } from '../../model/common/coordinates';
import type { VenueFields } from '../../model/directory/venue';
import type { ScreenProps } from '../../navigation/routes';
import { PositionField } from '../map/PositionField';
import { ContactActions } from './ContactActions';

const EMPTY_VENUE: VenueFields = {
  name: '',
  address: '',
  lat: null,
  lng: null,
  contactId: null,
  notes: '',
  roundTripMiles: null,
};

export function VenueEditScreen({
  navigation,
  route,
}: ScreenProps<'VenueEdit'>): ReactElement {
  const editor = useRecordEditor({
    type: 'venue',
    recordId: route.params.venueId,
    defaults: EMPTY_VENUE,
  });
  const venues = useTable('venue').listAll();
  const contact = useRecord('contact', editor.values.contactId);

  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Venue"
      deletionMessage="Past shows and money keep its name."
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        {...editor.bindField('name')}
      />
      {!editor.record && (
        <DuplicateSuggestions
          name={editor.values.name}
          items={venues}
          getName={venue => venue.name}
          onSelect={({ id }) =>
            editor.leaveScreen(() =>
              navigation.replace('VenueEdit', { venueId: id }),
            )
          }
        />
      )}
      <TextField
        label="Address"
        autoCapitalize="words"
        {...editor.bindField('address')}
      />
      <MilesField
        label="Round trip miles"
        hint="Filled in for you when you record mileage to this venue."
        {...editor.bindField('roundTripMiles')}
      />
      <PositionField
        label="Map pin"
        value={buildPosition(editor.values.lat, editor.values.lng)}
        onChange={position =>
          editor.setFields(position ?? { lat: null, lng: null })
        }
      />
      <DirectoryField
        type="contact"
        label="Contact"
        {...editor.bindField('contactId')}
      />
      {contact && <ContactActions contact={contact} />}
      <MultilineTextField
        label="Notes"
        placeholder="Parking, load-in, house PA"
        {...editor.bindField('notes')}
      />
    </RecordEditorScreen>
  );
}
