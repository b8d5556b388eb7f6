import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { Caption } from '../../components/text';
import { useAccount, useTable, useTables } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { formatAgreedPay } from '../../formatters/lineup';
import { formatSetTimes } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import type { LineupMember } from '../../model/lineup/lineupMember';
import {
  buildMergeChanges,
  listMergeableShows,
} from '../../model/lineup/mergeSoloShow';
import { getShowName, type Show } from '../../model/shows/show';

interface Props {
  show: Show;
  /** The user's confirmed slot in `show`. */
  slot: LineupMember;
}

/** Offers to merge each show that the user logged alone on the date of `show`. */
export function MergeOffers({ show, slot }: Props): ReactElement {
  const { userId, generateId } = useAccount();
  const timeZone = useServices().clock.getTimeZone();
  const saveIfConfirmed = useSaveIfConfirmed();
  const entries = useTable('moneyEntry');
  const tables = useTables('show', 'lineupMember', 'payout');
  const soloShows = useMemo(
    () => listMergeableShows(tables, show, userId),
    [tables, show, userId],
  );

  const mergeShow = (soloShow: Show): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Merge “${getShowName(soloShow)}” into this show?`,
        message: `What you received and spent moves here, and your pay is what ${show.ownerName} set (${formatAgreedPay(slot) ?? 'nothing yet'}). Your own copy is deleted, with its notes, itinerary, setlist and invoice.`,
        confirmLabel: 'Merge',
      },
      buildMergeChanges(entries, soloShow.id, slot, generateId),
    );

  return (
    <>
      {soloShows.map(soloShow => (
        <ExpandableRow
          key={soloShow.id}
          icon="call-merge"
          iconColor="warning"
          title="Did you log this gig too?"
          subtitle={joinDetails(
            getShowName(soloShow),
            formatSetTimes(soloShow, timeZone),
          )}
          isInitiallyExpanded
        >
          <Caption>
            If it’s the same gig, merge the two so your pay counts once.
          </Caption>
          <Button
            label="Merge"
            accessibilityLabel={`Merge ${getShowName(soloShow)}`}
            onPress={() => mergeShow(soloShow)}
          />
        </ExpandableRow>
      ))}
    </>
  );
}
