import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { MissingRecordScreen } from '../../../components/feedback/MissingRecordScreen';
import { DateInput } from '../../../components/inputs/DateInput';
import {
  buildOptions,
  OptionField,
} from '../../../components/inputs/OptionGrid';
import { ActionBar } from '../../../components/layout/ActionBar';
import { EditorScreen } from '../../../components/layout/EditorScreen';
import { useAccount, useRecord } from '../../../contexts/AccountContext';
import { REPEAT_FREQUENCIES } from '../../../model/shows/repeatDates';
import type { Show } from '../../../model/shows/show';
import type { ScreenProps } from '../../../navigation/routes';
import { SeriesPreview } from './SeriesPreview';
import { useShowRepeat } from './useShowRepeat';

const TITLE = 'Repeat Show';
const FREQUENCY_OPTIONS = buildOptions(REPEAT_FREQUENCIES, {
  once: 'Once',
  weekly: 'Weekly',
  biweekly: 'Every 2 weeks',
});

function ShowRepeatForm({ show }: { show: Show }): ReactElement {
  const { draft, plannedDates, setFrequency, saveSeries } = useShowRepeat(show);
  const isOnce = draft.values.frequency === 'once';
  const freeDates = plannedDates.filter(
    ({ conflicts }) => conflicts.length === 0,
  );
  const hasConflicts = freeDates.length < plannedDates.length;

  return (
    <EditorScreen
      title={TITLE}
      hasErrors={draft.hasErrors}
      footer={
        <ActionBar>
          {hasConflicts && freeDates.length > 0 && (
            <Button
              label="Skip conflicts"
              onPress={() => saveSeries(freeDates)}
            />
          )}
          <Button
            label={hasConflicts ? 'Save anyway' : 'Save'}
            variant={hasConflicts ? 'warning' : 'primary'}
            onPress={() => saveSeries(plannedDates)}
          />
        </ActionBar>
      }
    >
      <OptionField
        label="Repeat"
        options={FREQUENCY_OPTIONS}
        value={draft.values.frequency}
        onChange={setFrequency}
      />
      <DateInput
        label={isOnce ? 'Date' : 'First date'}
        {...draft.bindField('firstDate')}
      />
      {!isOnce && <DateInput label="Until" {...draft.bindField('untilDate')} />}
      {plannedDates.length > 0 && (
        <SeriesPreview show={show} plannedDates={plannedDates} />
      )}
    </EditorScreen>
  );
}

export function ShowRepeatScreen({
  route,
}: ScreenProps<'ShowRepeat'>): ReactElement {
  const { userId } = useAccount();
  const show = useRecord('show', route.params.showId);
  return show?.ownerId === userId ? (
    <ShowRepeatForm show={show} />
  ) : (
    <MissingRecordScreen title={TITLE} />
  );
}
