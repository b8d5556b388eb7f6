import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAccount, useTables } from '../../../contexts/AccountContext';
import { useDiscardGuard } from '../../../contexts/editing/useDiscardGuard';
import { useDraft, type Draft } from '../../../contexts/editing/useDraft';
import { useToday } from '../../../contexts/useNow';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import type { IsoDate } from '../../../model/common/isoDate';
import { buildSeriesChanges } from '../../../model/shows/buildSeriesChanges';
import {
  findConflicts,
  type Conflict,
} from '../../../model/shows/findConflicts';
import {
  listRepeatDates,
  repeatRuleSchema,
  suggestRepeatRule,
  type RepeatRule,
} from '../../../model/shows/repeatDates';
import type { Show } from '../../../model/shows/show';

export interface PlannedDate {
  date: IsoDate;
  conflicts: Conflict[];
}

interface ShowRepeat {
  draft: Draft<RepeatRule>;
  plannedDates: PlannedDate[];
  /** Also moves the dates that the user has not chosen to suit `frequency`. */
  setFrequency(frequency: RepeatRule['frequency']): void;
  /** Creates a show on each of `selectedDates`, and opens the first. */
  saveSeries(selectedDates: PlannedDate[]): Promise<void>;
}

export function useShowRepeat(show: Show): ShowRepeat {
  const navigation = useNavigation();
  const { userId, generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const tables = useTables(
    'show',
    'lineupMember',
    'availability',
    'itineraryItem',
    'setlistEntry',
    'song',
  );
  const draft = useDraft(suggestRepeatRule('once', show.date, today));
  const leaveScreen = useDiscardGuard(draft.isDirty);
  // Set during a save, so that the new shows are not reported as conflicts with their own dates.
  const [submittedDates, setSubmittedDates] = useState<PlannedDate[] | null>(
    null,
  );
  const rule = draft.values;

  // A copy has no id yet. With that of `show`, an overlap with `show` would be ignored.
  const plannedDates = useMemo(
    () =>
      submittedDates ??
      listRepeatDates(rule).map(date => ({
        date,
        conflicts: findConflicts({ ...show, id: '', date }, tables, userId),
      })),
    [submittedDates, rule, show, tables, userId],
  );

  return {
    draft,
    plannedDates,
    setFrequency(frequency) {
      const suggested = suggestRepeatRule(rule.frequency, show.date, today);
      const next = suggestRepeatRule(frequency, show.date, today);
      const chooseDate = (name: 'firstDate' | 'untilDate'): IsoDate =>
        rule[name] === suggested[name] ? next[name] : rule[name];
      draft.setFields({
        frequency,
        firstDate: chooseDate('firstDate'),
        untilDate: chooseDate('untilDate'),
      });
    },
    async saveSeries(selectedDates) {
      if (submittedDates || !draft.parseValues(repeatRuleSchema)) {
        return;
      }
      const dates = selectedDates.map(({ date }) => date);
      const changes = buildSeriesChanges(show, dates, tables, generateId);
      const showId = changes.find(change => change.type === 'show')?.recordId;
      setSubmittedDates(plannedDates);
      if (await saveChanges(changes)) {
        leaveScreen(() =>
          navigation.dispatch(StackActions.replace('ShowDetail', { showId })),
        );
      } else {
        setSubmittedDates(null);
      }
    },
  };
}
