import type { ReactElement } from 'react';
import { PaddedStack } from '../../../components/layout/containers';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { CalendarSyncSection } from './CalendarSyncSection';
import { ReminderSection } from './ReminderSection';

export function CalendarSettingsScreen(): ReactElement {
  return (
    <Screen>
      <HeaderPanel title="Calendar Sync" />
      <ScrollContent>
        <PaddedStack>
          <CalendarSyncSection />
        </PaddedStack>
        <PaddedStack>
          <ReminderSection />
        </PaddedStack>
      </ScrollContent>
    </Screen>
  );
}
