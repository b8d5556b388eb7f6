import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { PaddedStack } from './containers';
import { ScrollContent } from './ScrollContent';

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

/** The vertically centered body of a screen that has no HeaderPanel. */
export function CenteredContent({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <SafeAreaView edges={['top']}>
        <PaddedStack>{children}</PaddedStack>
      </SafeAreaView>
    </ScrollContent>
  );
}
