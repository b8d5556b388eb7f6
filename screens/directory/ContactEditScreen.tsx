import type { ReactElement } from 'react';
import { DuplicateSuggestions } from '../../components/feedback/DuplicateSuggestions';
import {
  EMAIL_INPUT_PROPS,
  OptionalTextField,
  TextField,
} from '../../components/inputs/TextField';
import { RecordEditorScreen } from '../../components/layout/RecordEditorScreen';
import { useTable } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import type { ContactFields } from '../../model/directory/contact';
import type { ScreenProps } from '../../navigation/routes';
import { PayHandleFields } from '../payouts/PayHandleFields';
import { ContactActions } from './ContactActions';

const EMPTY_CONTACT: ContactFields = {
  name: '',
  phone: null,
  email: null,
  role: '',
  payHandles: {},
};

export function ContactEditScreen({
  navigation,
  route,
}: ScreenProps<'ContactEdit'>): ReactElement {
  const editor = useRecordEditor({
    type: 'contact',
    recordId: route.params.contactId,
    defaults: EMPTY_CONTACT,
  });
  const contacts = useTable('contact').listAll();

  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Contact"
      deletionMessage="Past shows and lineups keep their name."
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        {...editor.bindField('name')}
      />
      {!editor.record && (
        <DuplicateSuggestions
          name={editor.values.name}
          items={contacts}
          getName={contact => contact.name}
          onSelect={({ id }) =>
            editor.leaveScreen(() =>
              navigation.replace('ContactEdit', { contactId: id }),
            )
          }
        />
      )}
      <TextField
        label="Role"
        placeholder="Booker, sound, drummer"
        {...editor.bindField('role')}
      />
      <OptionalTextField
        label="Phone"
        inputMode="tel"
        {...editor.bindField('phone')}
      />
      <OptionalTextField
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        {...editor.bindField('email')}
      />
      {editor.record && <ContactActions contact={editor.record} />}
      <PayHandleFields {...editor.bindField('payHandles')} />
    </RecordEditorScreen>
  );
}
