import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { LinkButton } from '../../components/buttons/LinkButton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SectionNote } from '../../components/layout/SectionNote';
import { Body } from '../../components/text';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { formatClockTime } from '../../formatters/dates';
import { sortItineraryItems } from '../../model/shows/itineraryTimes';
import type { Show } from '../../model/shows/show';
import { SPACING } from '../../theme/metrics';

const TIME_COLUMN_WIDTH = 92;

const ItemRow = styled.View`
  flex-direction: row;
  gap: ${SPACING.small}px;
  padding: 0px ${SPACING.medium}px 12px;
`;

const TimeText = styled(Body)<{ $fontScale: number }>`
  min-width: ${({ $fontScale }) => TIME_COLUMN_WIDTH * $fontScale}px;
`;

const LabelText = styled(Body)`
  flex: 1;
  font-weight: 400;
`;

export function ItinerarySection({
  show,
}: {
  show: Show;
}): ReactElement | null {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isOwner = show.ownerId === useAccount().userId;
  const items = sortItineraryItems(
    show,
    useTable('itineraryItem').listByShow(show.id),
  );
  if (!isOwner && items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Itinerary">
        {isOwner && (
          <LinkButton
            label="Edit"
            accessibilityLabel="Edit itinerary"
            onPress={() =>
              navigation.navigate('Itinerary', { showId: show.id })
            }
          />
        )}
      </SectionHeader>
      {items.map(({ id, time, label }) => (
        <ItemRow
          key={id}
          accessible
          aria-label={`${label} at ${formatClockTime(time)}`}
        >
          <TimeText $color="textSecondary" $fontScale={fontScale}>
            {formatClockTime(time)}
          </TimeText>
          <LabelText>{label}</LabelText>
        </ItemRow>
      ))}
      {items.length === 0 && (
        <SectionNote>Add load-in, soundcheck and downbeat.</SectionNote>
      )}
    </>
  );
}
