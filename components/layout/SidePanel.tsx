import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { IconButton } from '../buttons/IconButton';
import { HeaderPanel } from './HeaderPanel';
import { Screen } from './Screen';

const SLIDE_TIMING = { duration: 220 };

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'flex-end', width: '92%', maxWidth: 440 },
});

const Backdrop = styled.Pressable`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Frame = styled.View`
  flex: 1;
  border-left-width: 2px;
  border-left-color: ${({ theme }) => theme.colors.accent};
`;

interface Props {
  title: string;
  /** Called once the panel has slid out. */
  onClose(): void;
  children: ReactNode;
}

/** A panel that slides in from the right. Render it only while it is open. */
export function SidePanel({ title, onClose, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const openFraction = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get(),
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - openFraction.get()) * width }],
  }));

  useEffect(
    () => openFraction.set(withTiming(1, SLIDE_TIMING)),
    [openFraction],
  );
  const slideOut = (): void =>
    openFraction.set(withTiming(0, SLIDE_TIMING, () => scheduleOnRN(onClose)));

  // The modal covers the tab bar, so the context is reset and Screen applies the bottom inset.
  return (
    <Modal
      transparent
      onRequestClose={slideOut}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop aria-hidden onPress={slideOut} />
      </Animated.View>
      <Animated.View style={[styles.panel, slideStyle]}>
        <BottomTabBarHeightContext value={undefined}>
          <Frame>
            <Screen>
              <HeaderPanel
                title={title}
                left={null}
                right={
                  <IconButton
                    icon="close"
                    label={`Close ${title}`}
                    onPress={slideOut}
                  />
                }
              />
              {children}
            </Screen>
          </Frame>
        </BottomTabBarHeightContext>
      </Animated.View>
    </Modal>
  );
}
