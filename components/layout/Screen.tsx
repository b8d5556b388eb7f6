import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

const KeyboardArea = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Content = styled.View<{ $bottomInset: number }>`
  flex: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
`;

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The root of every screen. It keeps its content above the keyboard and the home bar. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  // Android draws edge to edge and no longer resizes the window, so both platforms need padding.
  // The keyboard covers the home bar, so the offset cancels that inset.
  return (
    <KeyboardArea behavior="padding" keyboardVerticalOffset={-bottomInset}>
      <Content $bottomInset={bottomInset}>{children}</Content>
    </KeyboardArea>
  );
}
