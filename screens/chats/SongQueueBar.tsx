import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { ButtonOutline } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { LinkButton } from '../../components/buttons/LinkButton';
import { AlertCaption } from '../../components/feedback/AlertCaption';
import { Icon } from '../../components/Icon';
import { Fill, Row } from '../../components/layout/containers';
import { Body, Caption, RowTitle } from '../../components/text';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useAsyncAction } from '../../contexts/useAsyncAction';
import { useToday } from '../../contexts/useNow';
import { formatShowDate } from '../../formatters/shows';
import { describeSong } from '../../formatters/songs';
import { formatCount, joinDetails } from '../../formatters/text';
import { getChatId } from '../../model/chats/chat';
import { getSongQueue } from '../../model/chats/songQueue';
import type { Show } from '../../model/shows/show';
import type { SetlistEntry } from '../../model/songs/setlistEntry';
import { buildUpsert } from '../../model/sync/change';
import { MAX_BAR_FONT_SCALE, FONT_SIZES } from '../../theme/metrics';

const AdvanceButton = styled(ButtonOutline)`
  padding-left: 12px;
`;

const SongTitle = styled(RowTitle)`
  font-size: ${FONT_SIZES.musicStand}px;
`;

/** The current and next song of a show's setlist. A tap advances it for every member. */
export function SongQueueBar({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const { userId, chats, saveChanges } = useAccount();
  const { runAction, isRunning, errorMessage } = useAsyncAction();
  const date = formatShowDate(show.date, useToday());
  const setlist = useTable('setlistEntry').listByShow(show.id);
  const { songCount, currentIndex, previous, current, next } =
    getSongQueue(setlist);
  const isOwner = show.ownerId === userId;

  if (songCount === 0) {
    return (
      <Row>
        <Fill>
          <Caption $align={isOwner ? 'left' : 'center'}>
            {joinDetails(date, 'No setlist yet')}
          </Caption>
        </Fill>
        {isOwner && (
          <LinkButton
            label="Add songs"
            onPress={() => navigation.navigate('Setlist', { showId: show.id })}
          />
        )}
      </Row>
    );
  }

  // The owner edits their own record, so their queue also moves with no signal.
  const setPlayed = (
    { id: entryId }: SetlistEntry,
    played: boolean,
  ): Promise<boolean> =>
    runAction(() =>
      isOwner
        ? saveChanges([buildUpsert('setlistEntry', entryId, { played })])
        : chats.moveSongQueue({
            chatId: getChatId('show', show.id),
            entryId,
            played,
          }),
    );

  return (
    <>
      <AdvanceButton
        label={current ? `Now playing ${current.title}` : 'End of set'}
        accessibilityHint="Moves everyone to the next song"
        disabled={!current || isRunning}
        onPress={() => current && setPlayed(current, true)}
        $variant="secondary"
      >
        <Fill>
          <Caption maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {joinDetails(
              date,
              current
                ? `Song ${currentIndex + 1} of ${songCount}`
                : formatCount(songCount, 'song'),
            )}
          </Caption>
          <SongTitle
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {current?.title ?? 'End of set'}
          </SongTitle>
          {current && (
            <RowTitle maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {describeSong(current)}
            </RowTitle>
          )}
        </Fill>
        {current && <Icon name="skip-next" size={30} />}
      </AdvanceButton>
      <Row>
        <IconButton
          icon="skip-previous"
          label="Previous song"
          disabled={!previous || isRunning}
          onPress={() => previous && setPlayed(previous, false)}
        />
        <Fill>
          {next && (
            <Body $align="right" numberOfLines={2}>
              Next: <RowTitle>{joinDetails(next.title, next.key)}</RowTitle>
            </Body>
          )}
          {current && !next && <Body $align="right">Last song</Body>}
        </Fill>
      </Row>
      {errorMessage !== null && (
        <AlertCaption $color="danger">{errorMessage}</AlertCaption>
      )}
    </>
  );
}
