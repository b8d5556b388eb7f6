import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { IconButton } from '../inputs/IconButton';
import { HeaderPanel } from './HeaderPanel';
import { Screen } from './Screen';

interface Props {
  title: string;
  onClose(): void;
  /** Displayed in the header panel. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** A full-screen step inside another screen, such as a picker. Render it only while it is open. */
export function ModalScreen({
  title,
  onClose,
  toolbar,
  children,
}: Props): ReactElement {
  // The modal covers the tab bar, so the context is reset and Screen applies the bottom inset.
  return (
    <Modal
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <BottomTabBarHeightContext value={undefined}>
        <Screen>
          <HeaderPanel
            title={title}
            left={
              <IconButton
                icon="close"
                label={`Close ${title}`}
                onPress={onClose}
              />
            }
          >
            {toolbar}
          </HeaderPanel>
          {children}
        </Screen>
      </BottomTabBarHeightContext>
    </Modal>
  );
}
