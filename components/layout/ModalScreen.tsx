import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { IconButton } from '../buttons/IconButton';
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
  // A visible Modal would cover a screen that opens from it, such as the plans.
  const isFocused = useIsFocused();
  // The modal covers the tab bar, so the context is reset and Screen applies the bottom inset.
  return (
    <Modal
      visible={isFocused}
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
