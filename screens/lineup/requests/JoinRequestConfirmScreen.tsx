import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { OptionField } from '../../../components/inputs/OptionGrid';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { useRecord, useTable } from '../../../contexts/AccountContext';
import { useDraft } from '../../../contexts/editing/useDraft';
import { formatClockTime, formatShortDate } from '../../../formatters/dates';
import { describeJoinRequest } from '../../../formatters/lineup';
import { joinDetails } from '../../../formatters/text';
import {
  isRequestedShow,
  type JoinRequest,
} from '../../../model/lineup/joinRequest';
import { isActiveMember } from '../../../model/lineup/lineupMember';
import { pickTerms, termsSchema } from '../../../model/lineup/terms';
import { getShowName, type Show } from '../../../model/shows/show';
import { compareShowStarts } from '../../../model/shows/showTimes';
import { findUserSlot } from '../../../model/shows/userShows';
import { buildUpsert } from '../../../model/sync/change';
import type { ScreenProps } from '../../../navigation/routes';
import { TermsEditor } from '../players/TermsEditor';

const TITLE = 'Confirm Player';

interface FormProps {
  request: JoinRequest;
  /** The leader's shows on the requested date. */
  shows: Show[];
  initialShowId: string;
}

function ConfirmationForm({
  request,
  shows,
  initialShowId,
}: FormProps): ReactElement {
  const slots = useTable('lineupMember');
  const playerId = request.ownerId;
  // A player who already has a slot in the show starts from the terms of that slot.
  const draft = useDraft({
    ...pickTerms(findUserSlot(slots, initialShowId, playerId) ?? request),
    showId: initialShowId,
  });
  const selectShow = (showId: string): void => {
    const slot = findUserSlot(slots, showId, playerId);
    draft.setFields({ showId, ...(slot && pickTerms(slot)) });
  };
  const showIds = shows.map(show => show.id);

  return (
    <TermsEditor
      title={TITLE}
      saveLabel="Confirm"
      draft={draft}
      schema={termsSchema.extend({ showId: z.enum(showIds, 'Choose a show.') })}
      otherMembers={slots
        .listByShow(draft.values.showId)
        .filter(slot => slot.userId !== playerId && isActiveMember(slot))}
      buildChanges={values => [
        buildUpsert('joinRequest', request.id, {
          ...pickTerms(values),
          showId: values.showId,
          status: 'confirmed',
        }),
      ]}
    >
      <StatusMessage
        tone="info"
        title={`${request.playerName} asks to join`}
        detail={describeJoinRequest(request)}
      />
      <OptionField
        label="Your show"
        columnCount={1}
        options={shows.map(show => ({
          value: show.id,
          label: joinDetails(getShowName(show), formatClockTime(show.setStart)),
        }))}
        {...draft.bindField('showId')}
        onChange={selectShow}
      />
    </TermsEditor>
  );
}

export function JoinRequestConfirmScreen({
  navigation,
  route,
}: ScreenProps<'JoinRequestConfirm'>): ReactElement {
  const request = useRecord('joinRequest', route.params.requestId);
  const showTable = useTable('show');
  const shows = useMemo(
    () =>
      showTable
        .listAll()
        .filter(show => request && isRequestedShow(request, show))
        .sort(compareShowStarts),
    [showTable, request],
  );
  if (!request) {
    return <MissingRecordScreen title={TITLE} />;
  }
  if (shows.length > 0) {
    return (
      <ConfirmationForm
        request={request}
        shows={shows}
        initialShowId={route.params.showId ?? shows[0].id}
      />
    );
  }

  const initialFields = { date: request.date, title: request.venueName };
  return (
    <Screen>
      <HeaderPanel title={TITLE} />
      <EmptyState
        icon="calendar-blank-outline"
        title={`No show on ${formatShortDate(request.date)}`}
        message={`Add it, then come back to confirm ${request.playerName}.`}
      >
        <Button
          label="Add Show"
          variant="primary"
          onPress={() => navigation.navigate('ShowEdit', { initialFields })}
        />
      </EmptyState>
    </Screen>
  );
}
