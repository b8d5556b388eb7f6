import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useSubscribePrompt } from '../../contexts/subscription/SubscriptionGuard';
import { useSubscription } from '../../contexts/subscription/useSubscription';
import { IconButton } from '../buttons/IconButton';
import { AlertCaption } from '../feedback/AlertCaption';
import { RequireSubscription } from '../subscription/RequireSubscription';
import { PaddedStack } from './containers';
import { HeaderPanel } from './HeaderPanel';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

interface Props {
  title: string;
  /** Adds a notice above `footer`, because the invalid field may be scrolled out of view. */
  hasErrors: boolean;
  /** Adds a Delete button to the header. */
  onDelete?(): unknown;
  /** An ActionBar, with any warning that must be read before saving. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a form that creates or edits a record. */
export function EditorScreen({
  title,
  hasErrors,
  onDelete,
  footer,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isExpired = useSubscription()?.state === 'expired';
  const showSubscribePrompt = useSubscribePrompt();

  // The form stays on screen: it is how a record is read, and its draft survives a purchase.
  useEffect(() => {
    if (isExpired) {
      showSubscribePrompt();
    }
  }, [isExpired, showSubscribePrompt]);

  return (
    <Screen>
      <HeaderPanel
        title={title}
        left={
          <IconButton
            icon="close"
            label="Close"
            onPress={() => navigation.goBack()}
          />
        }
        right={
          onDelete && (
            <IconButton
              icon="trash-can-outline"
              label="Delete"
              color="danger"
              onPress={onDelete}
            />
          )
        }
      />
      <ScrollContent>
        <PaddedStack>{children}</PaddedStack>
      </ScrollContent>
      {hasErrors && (
        <AlertCaption $color="danger" $align="center">
          Check the fields marked in red.
        </AlertCaption>
      )}
      <RequireSubscription>{footer}</RequireSubscription>
    </Screen>
  );
}
