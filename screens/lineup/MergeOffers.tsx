import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Columns } from '../../components/layout/Columns';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { Caption } from '../../components/text';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatAgreedPay } from '../../formatters/lineup';
import { formatCents } from '../../formatters/money';
import { formatSetTimes } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import type { LineupMember } from '../../model/lineup/lineupMember';
import {
  buildMergeChanges,
  listMergeableShows,
  sumReceivedPay,
} from '../../model/lineup/mergeSoloShow';
import {
  buildFeeUnpaidChanges,
  getFeeStatus,
} from '../../model/payouts/buildFeePaidChanges';
import { getShowName, type Show } from '../../model/shows/show';

interface Props {
  show: Show;
  /** The user's confirmed slot in `show`. */
  slot: LineupMember;
}

function MergeOffer({
  show,
  slot,
  soloShow,
}: Props & { soloShow: Show }): ReactElement {
  const { generateId } = useAccount();
  const timeZone = useServices().clock.getTimeZone();
  const saveChanges = useSaveChanges();
  const saveIfConfirmed = useSaveIfConfirmed();
  const tables = useTables('invoice', 'moneyEntry');
  const soloShowName = getShowName(soloShow);
  const receivedCents = sumReceivedPay(tables.moneyEntry, soloShow.id);

  const mergeShow = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Merge “${soloShowName}” into this show?`,
        message: `What you received and spent moves here, and your pay is what ${show.ownerName} set (${formatAgreedPay(slot) ?? 'nothing yet'}). Your own copy is deleted, with its notes, itinerary, setlist and invoice.`,
        confirmLabel: 'Merge',
      },
      buildMergeChanges(tables.moneyEntry, soloShow.id, slot, generateId),
    );

  return (
    <ExpandableRow
      icon="call-merge"
      iconColor="warning"
      title="Did you log this gig too?"
      subtitle={joinDetails(soloShowName, formatSetTimes(soloShow, timeZone))}
      isInitiallyExpanded
    >
      <Caption>
        If it’s the same gig, merge the two so your pay counts once.
      </Caption>
      {receivedCents > 0 && (
        <Caption $color="warning">
          Your copy counts {formatCents(receivedCents)} as already paid to you.
        </Caption>
      )}
      <Columns>
        {getFeeStatus(tables, soloShow.id) === 'received' && (
          <Button
            label="Not paid yet"
            variant="warning"
            onPress={() =>
              saveChanges(buildFeeUnpaidChanges(tables, soloShow.id))
            }
          />
        )}
        <Button
          label="Merge"
          accessibilityLabel={`Merge ${soloShowName}`}
          onPress={mergeShow}
        />
      </Columns>
    </ExpandableRow>
  );
}

/** Offers to merge each show that the user logged alone on the date of `show`. */
export function MergeOffers({ show, slot }: Props): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'payout');
  const soloShows = useMemo(
    () => listMergeableShows(tables, show, userId),
    [tables, show, userId],
  );
  return (
    <>
      {soloShows.map(soloShow => (
        <MergeOffer
          key={soloShow.id}
          show={show}
          slot={slot}
          soloShow={soloShow}
        />
      ))}
    </>
  );
}
