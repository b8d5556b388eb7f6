import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { LinkRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Caption } from '../../components/text';
import { useHomePosition } from '../../contexts/account/useHomePosition';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useGearPosts } from '../../contexts/gear/useGearPosts';
import { formatDistance } from '../../formatters/text';
import { buildGearPins, getGearPinId } from '../../model/gear/buildGearPins';
import { GEAR_RADIUS_KM, type GearPost } from '../../model/gear/gearPost';
import type { ScreenProps } from '../../navigation/routes';
import { MapPanel } from '../map/MapPanel';
import { GearPostRow } from './GearPostRow';

const MapFrame = styled.View`
  height: 200px;
`;

export function GearBoardScreen({
  navigation,
  route,
}: ScreenProps<'GearBoard'>): ReactElement {
  const { gearPostId } = route.params;
  const { userId } = useAccount();
  const { views } = useServices();
  const home = useHomePosition();
  const query = useGearPosts();
  const [pinId, setPinId] = useState<string | null>(null);

  const posts = query.status === 'loaded' ? query.data : [];
  const openPosts = posts.filter(post => post.status === 'open');
  const pinPosts = openPosts.filter(post => getGearPinId(post) === pinId);
  const isFilteredByPin = pinPosts.length > 0;
  const orderedPosts = [
    ...posts.filter(post => post.id === gearPostId),
    ...posts.filter(post => post.id !== gearPostId),
  ];

  const getSectionTitle = (post: GearPost): string => {
    if (post.id === gearPostId) {
      return 'From your notification';
    }
    if (post.status !== 'open') {
      return 'Closed';
    }
    return post.authorId === userId ? 'Your posts' : 'Needed nearby';
  };

  const openPostForm = (): void => {
    // The pin filter could hide the new post.
    setPinId(null);
    navigation.navigate('GearPostCreate');
  };

  const header = (
    <>
      <SummaryPanel>
        <Caption $align="center">
          Within {formatDistance(GEAR_RADIUS_KM)} of home
        </Caption>
      </SummaryPanel>
      {!home && (
        <LinkRow
          icon="map-marker-outline"
          title="Set your home area"
          subtitle="Then you’ll see what musicians near you need."
          onPress={() => navigation.navigate('Profile')}
        />
      )}
      {home && views.Map && openPosts.length > 0 && (
        <MapFrame>
          <MapPanel
            region={{ center: home, radiusKm: GEAR_RADIUS_KM }}
            pins={buildGearPins(openPosts)}
            onPressPin={setPinId}
          />
        </MapFrame>
      )}
      {isFilteredByPin && (
        <SectionHeader title="Near this pin">
          <LinkButton label="Show all" onPress={() => setPinId(null)} />
        </SectionHeader>
      )}
      <QueryPlaceholder query={query} />
    </>
  );

  return (
    <Screen>
      <HeaderPanel title="Gear Board" />
      <VirtualList
        items={isFilteredByPin ? pinPosts : orderedPosts}
        getSectionTitle={isFilteredByPin ? undefined : getSectionTitle}
        renderItem={post => (
          <GearPostRow
            post={post}
            isInitiallyExpanded={post.id === gearPostId}
            onChange={query.reload}
          />
        )}
        header={header}
        empty={
          query.status === 'loaded' && (
            <EmptyState
              icon="guitar-electric"
              title="No gear posts"
              message="Blown amp? Forgot a stand? Post it, and musicians nearby are notified."
            />
          )
        }
      />
      <ActionBar>
        <Button
          label="Ask for gear"
          icon="plus"
          variant="primary"
          onPress={openPostForm}
        />
      </ActionBar>
    </Screen>
  );
}
