import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { DateInput } from '../../../components/inputs/DateInput';
import { TextField } from '../../../components/inputs/TextField';
import { ActionBar } from '../../../components/layout/ActionBar';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { ConflictWarnings } from '../../../components/shows/ConflictWarnings';
import {
  useAccount,
  useRecord,
  useTables,
} from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/AppContext';
import { useRecordEditor } from '../../../contexts/editing/useRecordEditor';
import { useToday } from '../../../contexts/useNow';
import {
  findDayConflicts,
  type JoinRequestFields,
} from '../../../model/lineup/joinRequest';
import { DEFAULT_TERMS } from '../../../model/lineup/terms';
import { listConnectedMusicians } from '../../../model/network/connection';
import type { ScreenProps } from '../../../navigation/routes';
import { InstrumentField } from '../players/InstrumentField';

const EMPTY_REQUEST: Omit<JoinRequestFields, 'date'> = {
  ...DEFAULT_TERMS,
  leaderId: '',
  leaderName: '',
  playerName: '',
  venueName: '',
  status: 'requested',
  showId: null,
};

export function JoinRequestCreateScreen({
  navigation,
}: ScreenProps<'JoinRequestCreate'>): ReactElement {
  const { userId } = useAccount();
  const timeZone = useServices().clock.getTimeZone();
  const instrument = useRecord('user', userId)?.instruments[0] ?? '';
  const editor = useRecordEditor({
    type: 'joinRequest',
    recordId: undefined,
    defaults: { ...EMPTY_REQUEST, date: useToday(), instrument },
  });
  const { leaderId, leaderName, date } = editor.values;

  const leaders = listConnectedMusicians(
    useTables('connection', 'musician'),
    userId,
  );
  const selectLeader = (id: string | null): void =>
    editor.setFields({
      leaderId: id ?? '',
      leaderName: leaders.find(leader => leader.id === id)?.name ?? '',
    });

  const tables = useTables('show', 'lineupMember', 'availability');
  const conflicts = useMemo(
    () => findDayConflicts(tables, userId, date, timeZone),
    [tables, userId, date, timeZone],
  );
  const hasConflict = conflicts.length > 0;

  return (
    <EditorScreen
      title="Ask to Join"
      hasErrors={editor.hasErrors}
      footer={
        <ActionBar>
          <Button
            label={hasConflict ? 'Send anyway' : 'Send request'}
            variant={hasConflict ? 'warning' : 'primary'}
            onPress={editor.saveAndLeave}
          />
        </ActionBar>
      }
    >
      <ChoiceField
        label="Bandleader"
        hint="You can ask anyone you’re connected with."
        error={editor.errors.leaderId}
        noneLabel="Not chosen"
        value={leaderId}
        valueText={leaderName || null}
        onChange={selectLeader}
        listChoices={() =>
          leaders.map(({ id, name, areaName }) => ({
            id,
            title: name,
            subtitle: areaName,
          }))
        }
      />
      {leaders.length === 0 && (
        <Button
          label="Find musicians"
          icon="account-search-outline"
          onPress={() => navigation.navigate('Musicians')}
        />
      )}
      <DateInput label="Date" {...editor.bindField('date')} />
      <ConflictWarnings conflicts={conflicts} />
      <TextField
        label="Venue"
        autoCapitalize="words"
        {...editor.bindField('venueName')}
      />
      <InstrumentField {...editor.bindField('instrument')} />
    </EditorScreen>
  );
}
