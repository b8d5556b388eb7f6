import { useMemo, useState } from 'react';
import { useAccount, useTable, useTables } from '../../contexts/AccountContext';
import { useDraft, type Draft } from '../../contexts/editing/useDraft';
import { useToday } from '../../contexts/useNow';
import { pickChangedFields } from '../../model/common/comparison';
import { getLocalNoon } from '../../model/common/isoDate';
import { sortByText } from '../../model/common/textSearch';
import type { Venue } from '../../model/directory/venue';
import {
  filterAddableCandidates,
  listKnownCandidates,
  type PlayerCandidate,
} from '../../model/lineup/playerCandidates';
import { DEFAULT_SET_START } from '../../model/shows/show';
import { matchPerson, matchVenue } from '../../model/smartAdd/matchName';
import {
  parseShowSentence,
  type ParsedShow,
} from '../../model/smartAdd/parseShowSentence';
import { planInvitations } from '../../model/smartAdd/planInvitations';
import type { StackRoutes } from '../../navigation/routes';
import { useNameResolver, type NameResolver } from './useNameResolver';

export type PreviewValues = Pick<
  ParsedShow,
  'date' | 'setStart' | 'setEnd' | 'feeCents'
>;

export interface SmartAdd {
  text: string;
  parsed: ParsedShow;
  /** The parsed values with the user's corrections. */
  draft: Draft<PreviewValues>;
  venueResolver: NameResolver<Venue>;
  playerResolver: NameResolver<PlayerCandidate>;
  /** Whether a name has candidates among which the user has not chosen. */
  needsChoice: boolean;
  /** Parses `text`. A correction is kept until the text gives its field a new value. */
  setText(text: string): void;
  buildEditorParams(): StackRoutes['ShowEdit'];
}

function pickValues(parsed: ParsedShow): PreviewValues {
  const { date, setStart, setEnd, feeCents } = parsed;
  return { date, setStart, setEnd, feeCents };
}

function useVenueResolver(): NameResolver<Venue> {
  const table = useTable('venue');
  const venues = useMemo(
    () => sortByText(table.listAll(), venue => venue.name),
    [table],
  );
  return useNameResolver(venues, matchVenue);
}

function usePlayerResolver(): NameResolver<PlayerCandidate> {
  const { userId } = useAccount();
  const tables = useTables('connection', 'musician', 'contact');
  const candidates = useMemo(
    () =>
      filterAddableCandidates(listKnownCandidates(tables, userId), [], userId),
    [tables, userId],
  );
  return useNameResolver(candidates, matchPerson);
}

export function useSmartAdd(initialText: string): SmartAdd {
  const { generateId } = useAccount();
  const today = useToday();
  const parseText = (text: string): { text: string; parsed: ParsedShow } => ({
    text,
    parsed: parseShowSentence(text, getLocalNoon(today)),
  });
  const [input, setInput] = useState(() => parseText(initialText));
  const { parsed } = input;
  const draft = useDraft(pickValues(parsed));
  const venueResolver = useVenueResolver();
  const playerResolver = usePlayerResolver();

  const venue = venueResolver.resolveName(parsed.venueName ?? '');
  const musicians = parsed.musicians.map(musician => ({
    ...musician,
    resolution: playerResolver.resolveName(musician.name),
  }));

  return {
    ...input,
    draft,
    venueResolver,
    playerResolver,
    needsChoice: [venue, ...musicians.map(({ resolution }) => resolution)].some(
      ({ kind }) => kind === 'candidates',
    ),
    setText(text) {
      const next = parseText(text);
      setInput(next);
      draft.setFields(pickChangedFields(parsed, pickValues(next.parsed)));
    },
    buildEditorParams() {
      const newVenue =
        venue.kind === 'new' ? { id: generateId(), name: venue.name } : null;
      const chosenVenue = venue.kind === 'existing' ? venue.item : newVenue;
      return {
        initialFields: {
          ...draft.values,
          date: draft.values.date ?? today,
          setStart: draft.values.setStart ?? DEFAULT_SET_START,
          venueId: chosenVenue?.id ?? null,
          notes: parsed.unparsedParts.length > 0 ? input.text.trim() : '',
        },
        plan: {
          newVenue,
          itineraryItems: parsed.itineraryItems,
          invitations: planInvitations(
            musicians,
            parsed.playerPayCents,
            generateId,
          ),
        },
      };
    },
  };
}
