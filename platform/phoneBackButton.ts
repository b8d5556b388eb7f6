import { BackHandler } from 'react-native';
import type { BackButton } from '../services/device/BackButton';

export const phoneBackButton: BackButton = {
  interceptPresses(listener) {
    // BackHandler calls the latest subscriber first, and stops at one that returns true.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
