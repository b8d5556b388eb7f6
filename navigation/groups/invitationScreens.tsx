// SKELETON
import { Stack } from '../Stack';

export type InvitationRoutes = {
  InvitationClaim: { code?: string };
  EmailVerification: undefined;
};

export const INVITATION_SCREENS = <Stack.Group>{null}</Stack.Group>;
