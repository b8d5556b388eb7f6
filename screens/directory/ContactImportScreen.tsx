import { useCallback, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useServices } from '../../contexts/AppContext';
import { useServerQuery } from '../../contexts/useServerQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ContactImportPicker } from './ContactImportPicker';

const EMPTY_STATES = {
  denied: {
    title: 'No access to contacts',
    message:
      'Allow it for Gigtill in your phone’s settings, or type a contact in.',
  },
  granted: {
    title: 'No contacts to show',
    message:
      'Share some with Gigtill in your phone’s settings, or type a contact in.',
  },
};

export function ContactImportScreen({
  navigation,
}: ScreenProps<'ContactImport'>): ReactElement {
  const { addressBook } = useServices();
  const query = useServerQuery(
    useCallback(() => addressBook.requestContacts(), [addressBook]),
  );
  const result = query.status === 'loaded' ? query.data : undefined;

  if (result?.status === 'granted' && result.contacts.length > 0) {
    return <ContactImportPicker deviceContacts={result.contacts} />;
  }
  return (
    <Screen>
      <HeaderPanel title="Add Contacts" />
      <ScrollContent>
        <QueryPlaceholder query={query} />
        {result && (
          <EmptyState icon="contacts-outline" {...EMPTY_STATES[result.status]}>
            <Button
              label="Type one in"
              variant="primary"
              onPress={() => navigation.replace('ContactEdit', {})}
            />
            <Button label="Try again" onPress={query.reload} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
