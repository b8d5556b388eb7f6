import { Alert } from 'react-native';
import type { Dialogs } from '../services/device/Dialogs';

export const phoneDialogs: Dialogs = {
  showAlert: ({ title, message }) =>
    new Promise(resolve => {
      const dismissAlert = (): void => resolve();
      Alert.alert(title, message, [{ text: 'OK', onPress: dismissAlert }], {
        cancelable: true,
        onDismiss: dismissAlert,
      });
    }),

  requestConfirmation: ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    confirmStyle,
  }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: confirmStyle,
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
