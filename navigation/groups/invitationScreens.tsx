import { EmailVerificationScreen } from '../../screens/account/settings/EmailVerificationScreen';
import { InvitationClaimScreen } from '../../screens/invitations/InvitationClaimScreen';
import { Stack } from '../Stack';

export type InvitationRoutes = {
  InvitationClaim: { code?: string };
  EmailVerification: undefined;
};

export const INVITATION_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="InvitationClaim" component={InvitationClaimScreen} />
    <Stack.Screen
      name="EmailVerification"
      component={EmailVerificationScreen}
    />
  </Stack.Group>
);
