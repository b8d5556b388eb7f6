import { formatShortDate } from '../../formatters/dates';
import {
  listPayChanges,
  listScheduleChanges,
} from '../../formatters/showChanges';
import { formatSetTimes } from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import {
  isActiveMember,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import type { NotificationKind } from '../../model/notifications/notification';
import { getShowName, type Show } from '../../model/shows/show';
import type { ShowSnapshot } from '../../model/sync/buildShowRecords';
import {
  createNotifications,
  hasUnreadNotification,
} from '../notifications/createNotifications';
import { markNotificationsRead } from '../notifications/editNotifications';
import type { RecordTransaction, ShowChange } from '../sync/RecordTransaction';

interface LineupEvent {
  userId: string | null;
  kind: NotificationKind;
  title: string;
  groupKey?: string;
}

/** Returns the event for a slot whose status changed. `previous` is undefined for a new slot. */
function describeStatusChange(
  show: Show,
  previous: LineupMember | undefined,
  slot: LineupMember,
  isNewSeries: boolean,
): LineupEvent | null {
  const { userId, name } = slot;
  const toOwner = { userId: show.ownerId };
  const isAnswerToInvitation =
    previous?.status === 'invited' || userId === null;
  switch (slot.status) {
    case 'invited':
      return {
        userId,
        kind: 'showInvitation',
        title: `${show.ownerName} invited you to play${isNewSeries ? ' several dates' : ''}`,
        groupKey: `invitation:${show.seriesId ?? show.id}`,
      };
    case 'requested':
      return {
        ...toOwner,
        kind: 'lineupRequest',
        title: `${name} asks to be confirmed`,
      };
    case 'confirmed':
      return isAnswerToInvitation
        ? { ...toOwner, kind: 'lineupAnswer', title: `${name} confirmed` }
        : {
            userId,
            kind: 'lineupAnswer',
            title: `${show.ownerName} confirmed you`,
          };
    case 'declined':
      if (previous?.status === 'confirmed') {
        return {
          ...toOwner,
          kind: 'lineupWithdrawal',
          title: `${name} dropped out`,
        };
      }
      // Someone who only asked to join never learns the show's details, so they get no notification.
      return isAnswerToInvitation
        ? { ...toOwner, kind: 'lineupAnswer', title: `${name} declined` }
        : null;
    case 'removed':
      return null;
  }
}

/** Returns the event for a member who is invited or confirmed both before and after. */
function describeShowChange(
  before: Show,
  after: Show,
  previous: LineupMember,
  slot: LineupMember,
): LineupEvent | null {
  const { userId } = slot;
  if (after.status === 'cancelled') {
    return before.status === 'cancelled'
      ? null
      : { userId, kind: 'showCancelled', title: 'Show cancelled' };
  }
  const notices = [
    ...listScheduleChanges(before, after),
    ...listPayChanges(previous, slot),
  ];
  if (notices.length === 0) {
    return null;
  }
  return {
    userId,
    kind: 'showChanged',
    title: joinDetails(...notices.map(notice => notice.text)),
    // A notification replaces only one about the same subjects, so a raise cannot hide a new date.
    groupKey: `change:${after.id}:${notices.map(notice => notice.subject).join('-')}`,
  };
}

function describeShow(show: Show): string {
  return joinDetails(
    getShowName(show),
    show.title !== '' && show.title !== show.venueName && show.venueName,
    `${formatShortDate(show.date)}, ${formatSetTimes(show, show.timeZone)}`,
  );
}

async function sendEvent(
  transaction: RecordTransaction,
  show: Show,
  event: LineupEvent | null,
): Promise<void> {
  if (!event?.userId) {
    return;
  }
  const { userId, kind, title, groupKey } = event;
  // A series sends one invitation, which opens its first show.
  const isSeriesInvitation =
    kind === 'showInvitation' && show.seriesId !== null;
  if (
    isSeriesInvitation &&
    groupKey &&
    (await hasUnreadNotification(transaction, userId, groupKey))
  ) {
    return;
  }
  await createNotifications(transaction, [userId], {
    kind,
    title,
    groupKey,
    refId: show.id,
    body: describeShow(show),
  });
}

async function notifyCurrentMembers(
  transaction: RecordTransaction,
  before: ShowSnapshot | undefined,
  { show, members }: ShowSnapshot,
): Promise<void> {
  const isNewSeries = !before && show.seriesId !== null;
  for (const slot of members) {
    const previous = before?.members.find(member => member.id === slot.id);
    if (previous?.status === 'invited' && slot.status !== 'invited') {
      await markNotificationsRead(transaction, {
        kind: 'showInvitation',
        refId: show.id,
        userIds: [slot.userId],
      });
    }
    const isNewlyLinked =
      slot.status === 'invited' && slot.userId !== previous?.userId;
    if (!before || previous?.status !== slot.status || isNewlyLinked) {
      await sendEvent(
        transaction,
        show,
        describeStatusChange(show, previous, slot, isNewSeries),
      );
    } else if (isActiveMember(slot)) {
      await sendEvent(
        transaction,
        show,
        describeShowChange(before.show, show, previous, slot),
      );
    }
  }
}

/** These members no longer see the show, so they are told about it as they last saw it. */
async function notifyFormerMembers(
  transaction: RecordTransaction,
  { show, members, payouts }: ShowSnapshot,
  after: ShowSnapshot | undefined,
): Promise<void> {
  for (const { id, userId } of members.filter(isActiveMember)) {
    const status =
      after?.members.find(member => member.id === id)?.status ?? 'removed';
    // Deleting a played show matters only to a member who is still owed for it.
    const isSettledDeletion =
      !after &&
      show.status === 'completed' &&
      payouts.every(
        payout => payout.payeeMemberId !== id || payout.status === 'paid',
      );
    if (
      status === 'removed' &&
      show.status !== 'cancelled' &&
      !isSettledDeletion
    ) {
      const event: LineupEvent = after
        ? {
            userId,
            kind: 'lineupRemoval',
            title: 'You’re no longer in the lineup',
          }
        : { userId, kind: 'showCancelled', title: 'Show cancelled' };
      await sendEvent(transaction, show, event);
    }
  }
}

/** Tells a show's owner and members what changed for them, whichever route changed it. */
export async function notifyLineup(
  transaction: RecordTransaction,
  { before, after }: ShowChange,
): Promise<void> {
  if (before) {
    await notifyFormerMembers(transaction, before, after);
  }
  if (after) {
    await notifyCurrentMembers(transaction, before, after);
  }
}
