import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack, Stack } from '../../components/layout/containers';
import { ReorderableList } from '../../components/lists/ReorderableList';
import { Caption } from '../../components/text';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatClockTime } from '../../formatters/dates';
import {
  buildItineraryReorder,
  listQuickItems,
} from '../../model/shows/itineraryChanges';
import { sortItineraryItems } from '../../model/shows/itineraryTimes';
import type { Show } from '../../model/shows/show';
import { buildUpsert } from '../../model/sync/change';

export function ItineraryEditor({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const items = sortItineraryItems(
    show,
    useTable('itineraryItem').listByShow(show.id),
  );

  const openEditor = (itemId?: string): void =>
    navigation.navigate('ItineraryItemEdit', { showId: show.id, itemId });

  const footer = (
    <PaddedStack>
      {items.length > 1 && (
        <Caption>
          When you move an item, the times stay where they are and each item
          takes the time of its new position. Tap an item to change only its
          time.
        </Caption>
      )}
      <Stack>
        {listQuickItems(show, items).map(fields => (
          <Button
            key={fields.label}
            icon="plus"
            label={`${fields.label} at ${formatClockTime(fields.time)}`}
            accessibilityLabel={`Add ${fields.label} at ${formatClockTime(fields.time)}`}
            onPress={() =>
              saveChanges([buildUpsert('itineraryItem', generateId(), fields)])
            }
          />
        ))}
      </Stack>
    </PaddedStack>
  );

  return (
    <>
      <ReorderableList
        items={items}
        getTitle={item => item.label}
        getSubtitle={item => formatClockTime(item.time)}
        onPressItem={item => openEditor(item.id)}
        onReorder={reorderedItems =>
          saveChanges(buildItineraryReorder(items, reorderedItems))
        }
        header={
          items.length === 0 && (
            <EmptyState
              icon="clock-outline"
              title="No itinerary yet"
              message="Add the day’s times. Everyone in the lineup sees them."
            />
          )
        }
        footer={footer}
      />
      <ActionBar>
        <Button
          label="Add item"
          icon="plus"
          variant="primary"
          onPress={() => openEditor()}
        />
      </ActionBar>
    </>
  );
}
