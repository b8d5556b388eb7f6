import type { ReactElement } from 'react';
import { LabeledValue } from '../../components/feedback/LabeledValue';
import { Columns } from '../../components/layout/Columns';
import { formatClockTime } from '../../formatters/dates';
import { describeCandidate } from '../../formatters/lineup';
import { formatCents } from '../../formatters/money';
import { formatInstrument, joinDetails } from '../../formatters/text';
import { NamePreview } from './NamePreview';
import { SchedulePreview } from './SchedulePreview';
import type { SmartAdd } from './useSmartAdd';

const ITEM_COLUMN_WIDTH = 90;

interface Props {
  smartAdd: SmartAdd;
  isSubmitted: boolean;
}

export function ShowPreview({ smartAdd, isSubmitted }: Props): ReactElement {
  const { venueName, musicians, itineraryItems, playerPayCents } =
    smartAdd.parsed;
  return (
    <>
      <NamePreview
        label="Venue"
        writtenName={venueName ?? ''}
        resolver={smartAdd.venueResolver}
        newItemLabel="New venue"
        describeItem={venue => venue.address}
        isSubmitted={isSubmitted}
      />
      <SchedulePreview draft={smartAdd.draft} />
      {musicians.map(({ name, instrument }) => (
        <NamePreview
          key={name}
          label="Invite"
          writtenName={name}
          resolver={smartAdd.playerResolver}
          newItemLabel="New contact"
          detail={joinDetails(
            formatInstrument(instrument),
            playerPayCents !== null && formatCents(playerPayCents),
          )}
          describeItem={describeCandidate}
          isSubmitted={isSubmitted}
        />
      ))}
      {itineraryItems.length > 0 && (
        <Columns minColumnWidth={ITEM_COLUMN_WIDTH}>
          {itineraryItems.map(({ label, time }, index) => (
            <LabeledValue
              key={index}
              label={label}
              value={formatClockTime(time)}
            />
          ))}
        </Columns>
      )}
    </>
  );
}
