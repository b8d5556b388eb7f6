import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Figure } from '../text';
import { PaddedStack } from './containers';

const Overlay = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Backdrop = styled.Pressable<{ $topInset: number }>`
  flex: 1 0 ${({ $topInset }) => $topInset + MIN_TOUCH_SIZE}px;
`;

const Sheet = styled.ScrollView`
  flex-grow: 0;
  background-color: ${({ theme }) => theme.colors.background};
  border-top-width: 2px;
  border-top-color: ${({ theme }) => theme.colors.accent};
`;

const Content = styled(PaddedStack)<{ $bottomInset: number }>`
  padding-bottom: ${({ $bottomInset }) => $bottomInset + SPACING.medium}px;
`;

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A short panel over the bottom of the screen. Render it only while it is open. */
export function BottomSheet({ title, onClose, children }: Props): ReactElement {
  // A visible Modal would cover a screen that opens from it, such as the plans.
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isFocused}
      transparent
      animationType="fade"
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Overlay behavior="padding" keyboardVerticalOffset={-insets.bottom}>
        <Backdrop
          role="button"
          aria-label={`Close ${title}`}
          onPress={onClose}
          $topInset={insets.top}
        />
        <Sheet alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <Content $bottomInset={insets.bottom}>
            <Figure role="heading" $align="center">
              {title}
            </Figure>
            {children}
          </Content>
        </Sheet>
      </Overlay>
    </Modal>
  );
}
