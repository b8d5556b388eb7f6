import type { ComponentType, ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';
import type { AlertContent, Dialogs } from '../../services/device/Dialogs';

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#00000099',
  },
  dialog: {
    gap: 12,
    padding: 20,
    borderRadius: 14,
    backgroundColor: '#3A3A3C',
  },
  title: { color: 'white', fontSize: 18, fontWeight: '600' },
  message: { color: 'white', fontSize: 15 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  button: { color: '#7CC0FF', fontSize: 17, padding: 12 },
});

interface OpenDialog extends AlertContent {
  buttons: { label: string; onPress(): void }[];
}

export interface FakeDialogs extends Dialogs {
  /** Draws the oldest open dialog. Render it beside the app. */
  DialogHost: ComponentType;
}

export function createFakeDialogs(): FakeDialogs {
  const useDialogs = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

  /** Resolves to the index of the pressed label. */
  const openDialog = (
    content: AlertContent,
    labels: string[],
  ): Promise<number> =>
    new Promise(resolve => {
      const buttons = labels.map((label, index) => ({
        label,
        onPress(): void {
          useDialogs.setState(({ dialogs }) => ({ dialogs: dialogs.slice(1) }));
          resolve(index);
        },
      }));
      useDialogs.setState(({ dialogs }) => ({
        dialogs: [...dialogs, { ...content, buttons }],
      }));
    });

  function DialogHost(): ReactElement | null {
    const dialog = useDialogs(({ dialogs }) => dialogs.at(0));
    if (!dialog) {
      return null;
    }
    return (
      <Modal transparent>
        <View style={styles.overlay}>
          <View testID="dialog" style={styles.dialog}>
            <Text style={styles.title}>{dialog.title}</Text>
            <Text style={styles.message}>{dialog.message}</Text>
            <View style={styles.buttons}>
              {dialog.buttons.map(({ label, onPress }) => (
                <Pressable
                  key={label}
                  role="button"
                  aria-label={label}
                  onPress={onPress}
                >
                  <Text style={styles.button}>{label}</Text>
                </Pressable>
              ))}
            </View>
          </View>
        </View>
      </Modal>
    );
  }

  return {
    DialogHost,
    async showAlert(content) {
      await openDialog(content, ['OK']);
    },
    async requestConfirmation(request) {
      return (
        (await openDialog(request, [
          request.cancelLabel,
          request.confirmLabel,
        ])) === 1
      );
    },
  };
}
