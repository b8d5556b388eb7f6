import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { ActionBar } from '../../../components/layout/ActionBar';
import { PaddedStack } from '../../../components/layout/containers';
import { HeaderPanel } from '../../../components/layout/HeaderPanel';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Caption } from '../../../components/text';
import { useSession } from '../../../contexts/AppContext';
import { ProfileFields } from './ProfileFields';
import { useProfileEditor } from './useProfileEditor';

/** The navigator replaces this screen with Home once the profile has a name. */
export function ProfileSetupScreen(): ReactElement {
  const { signOut } = useSession();
  const editor = useProfileEditor();
  return (
    <Screen>
      <HeaderPanel
        title="About you"
        left={<IconButton icon="logout" label="Sign out" onPress={signOut} />}
      />
      <ScrollContent>
        <PaddedStack>
          <ProfileFields editor={editor} />
        </PaddedStack>
      </ScrollContent>
      {editor.hasErrors && (
        <Caption $color="danger" $align="center">
          Check your name at the top.
        </Caption>
      )}
      <ActionBar>
        <Button
          label="Continue"
          variant="primary"
          onPress={() => editor.saveDraft()}
        />
      </ActionBar>
    </Screen>
  );
}
