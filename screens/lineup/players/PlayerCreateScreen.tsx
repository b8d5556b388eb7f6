import { useState, type ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import {
  EMAIL_INPUT_PROPS,
  OptionalTextField,
  TextField,
} from '../../../components/inputs/TextField';
import { useAccount, useTable } from '../../../contexts/AccountContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { useRoster } from '../../../contexts/lineup/useRoster';
import { joinDetails } from '../../../formatters/text';
import { contactFieldsSchema } from '../../../model/directory/contact';
import {
  createContactFinder,
  type ContactDetails,
} from '../../../model/directory/createContactFinder';
import { getContactPlayer, isSamePlayer } from '../../../model/lineup/player';
import { resolveContact } from '../../../model/lineup/resolveContact';
import {
  DEFAULT_TERMS,
  termsSchema,
  type Terms,
} from '../../../model/lineup/terms';
import type { Change } from '../../../model/sync/change';
import type { ScreenProps } from '../../../navigation/routes';
import { TermsEditor } from './TermsEditor';

type Values = ContactDetails & Terms;

const EMPTY_VALUES: Values = {
  ...DEFAULT_TERMS,
  name: '',
  phone: null,
  email: null,
};

const valuesSchema = contactFieldsSchema
  .pick({ name: true, phone: true, email: true })
  .extend(termsSchema.shape);

/** Adds someone by phone number or email address, as a new contact or the one that matches. */
export function PlayerCreateScreen({
  route,
}: ScreenProps<'PlayerCreate'>): ReactElement {
  const [newContactId] = useState(useAccount().generateId);
  const { activeMembers, buildInvitation } = useRoster(route.params.rosterKey);
  const draft = useDraft(EMPTY_VALUES);
  // The screen stays visible for a moment after saving, and must not match its own contact.
  const contacts = useTable('contact')
    .listAll()
    .filter(({ id }) => id !== newContactId);
  const match = createContactFinder(contacts)(draft.values);
  const isAlreadyAdded =
    match !== undefined &&
    activeMembers.some(member => isSamePlayer(member, getContactPlayer(match)));

  const buildChanges = (values: Values): Change[] => {
    const { player, changes } = resolveContact(contacts, values, newContactId);
    return [...changes, buildInvitation(player, values)];
  };

  return (
    <TermsEditor
      title="New Player"
      saveLabel="Add"
      draft={draft}
      schema={valuesSchema.refine(() => !isAlreadyAdded, {
        path: ['name'],
        message: `You already added ${match?.name}.`,
      })}
      otherMembers={activeMembers.filter(
        member => member.contactId !== (match?.id ?? newContactId),
      )}
      buildChanges={buildChanges}
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        {...draft.bindField('name')}
      />
      <OptionalTextField
        label="Phone"
        inputMode="tel"
        {...draft.bindField('phone')}
      />
      <OptionalTextField
        label="Email"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        {...draft.bindField('email')}
      />
      {match && (
        <StatusMessage
          tone="info"
          title={`This is your contact ${match.name}`}
          detail={joinDetails(match.phone, match.email)}
        />
      )}
    </TermsEditor>
  );
}
