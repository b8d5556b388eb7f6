import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ScrollContent } from '../../components/layout/containers';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/lists/ListRow';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <HeaderPanel title="More" left={null} />
      <ScrollContent>
        <LinkRow
          icon="microphone-variant"
          title="Shows"
          onPress={() => navigation.navigate('Shows')}
        />
        <LinkRow
          icon="map-marker-outline"
          title="Venues & Contacts"
          onPress={() => navigation.navigate('Directory')}
        />
        <LinkRow
          icon="cog-outline"
          title="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScrollContent>
      <SyncStatusIndicator />
    </Screen>
  );
}
