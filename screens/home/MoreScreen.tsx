import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { LinkRow } from '../../components/lists/ListRow';
import { AssistantButton } from '../assistant/AssistantButton';

export function MoreScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <HeaderPanel title="More" left={null} right={<AssistantButton />} />
      <ScrollContent>
        <SectionHeader title="Gigs" />
        <LinkRow
          icon="microphone-variant"
          title="Shows"
          onPress={() => navigation.navigate('Shows')}
        />
        <LinkRow
          icon="music-note-outline"
          title="Songs"
          onPress={() => navigation.navigate('Songs')}
        />
        <LinkRow
          icon="map-marker-outline"
          title="Venues & Contacts"
          onPress={() => navigation.navigate('Directory')}
        />
        <SectionHeader title="People" />
        <LinkRow
          icon="account-search-outline"
          title="Musicians"
          onPress={() => navigation.navigate('Musicians')}
        />
        <LinkRow
          icon="account-group-outline"
          title="Bands"
          onPress={() => navigation.navigate('Bands')}
        />
        <LinkRow
          icon="account-question-outline"
          title="Join requests"
          onPress={() => navigation.navigate('JoinRequests')}
        />
        <LinkRow
          icon="ticket-confirmation-outline"
          title="Enter an invitation"
          onPress={() => navigation.navigate('InvitationClaim', {})}
        />
        <SectionHeader title="Nearby" />
        <LinkRow
          icon="bullhorn-outline"
          title="Fill requests"
          onPress={() => navigation.navigate('FillInbox')}
        />
        <LinkRow
          icon="guitar-electric"
          title="Gear Board"
          onPress={() => navigation.navigate('GearBoard', {})}
        />
        <SectionHeader title="Paperwork" />
        <LinkRow
          icon="file-document-outline"
          title="Invoices"
          onPress={() => navigation.navigate('Invoices')}
        />
        <LinkRow
          icon="bank-outline"
          title="Tax and export"
          onPress={() => navigation.navigate('Tax', {})}
        />
        <LinkRow
          icon="file-import-outline"
          title="Import money"
          onPress={() => navigation.navigate('Import')}
        />
        <SectionHeader title="App" />
        <LinkRow
          icon="school-outline"
          title="Learn"
          onPress={() => navigation.navigate('Learn')}
        />
        <LinkRow
          icon="star-outline"
          title="Subscription"
          onPress={() => navigation.navigate('Subscription')}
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
