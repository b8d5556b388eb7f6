import type { ReactElement } from 'react';
import {
  FigureRow,
  type LabeledValueProps,
} from '../../components/feedback/LabeledValue';
import { Caption } from '../../components/text';
import { describeUntimedSongs, formatDuration } from '../../formatters/songs';
import { formatCount } from '../../formatters/text';
import type { Show } from '../../model/shows/show';
import type { SetlistEntry } from '../../model/songs/setlistEntry';
import {
  getRemainingSec,
  measureSetlist,
  type SetlistLength,
} from '../../model/songs/setlistLength';

function listSetFigures({
  totalSec,
  setSec,
}: SetlistLength): LabeledValueProps[] {
  if (setSec === null) {
    return [{ label: 'Set', value: 'No end time' }];
  }
  const remainingSec = getRemainingSec(setSec, totalSec);
  return [
    { label: 'Set', value: formatDuration(setSec) },
    remainingSec < 0
      ? {
          label: 'Over by',
          value: formatDuration(-remainingSec),
          color: 'warning',
        }
      : { label: 'To fill', value: formatDuration(remainingSec) },
  ];
}

interface Props {
  show: Show;
  entries: readonly SetlistEntry[];
}

/** The total length of `entries` against the length of the set. */
export function SetlistFigures({ show, entries }: Props): ReactElement {
  const length = measureSetlist(show, entries);
  const untimedText = describeUntimedSongs(length);
  return (
    <>
      <FigureRow
        figures={[
          {
            label: formatCount(entries.length, 'song'),
            value: formatDuration(length.totalSec),
          },
          ...listSetFigures(length),
        ]}
      />
      {untimedText !== null && (
        <Caption $color="warning" $align="center">
          {untimedText}, so the real total is longer.
        </Caption>
      )}
    </>
  );
}
