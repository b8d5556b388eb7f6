import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { MultilineTextField } from '../../components/inputs/TextField';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Body } from '../../components/text';
import { useDraft } from '../../contexts/editing/useDraft';
import { invitationLinkFormSchema } from '../../model/invitations/invitation';

export function InvitationLinkForm({
  onSubmit,
}: {
  onSubmit(values: { code: string }): void;
}): ReactElement {
  const draft = useDraft({ code: '' });

  const submitLink = (): void => {
    const values = draft.parseValues(invitationLinkFormSchema);
    if (values) {
      onSubmit(values);
    }
  };

  return (
    <>
      <ScrollContent>
        <PaddedStack>
          <Body>
            Did a bandleader send you a link? Paste it to add the show to your
            account.
          </Body>
          <MultilineTextField
            label="Link or code"
            hint="The whole message works too."
            autoCapitalize="none"
            autoCorrect={false}
            {...draft.bindField('code')}
          />
        </PaddedStack>
      </ScrollContent>
      <ActionBar>
        <Button label="Continue" variant="primary" onPress={submitLink} />
      </ActionBar>
    </>
  );
}
