// SKELETON
import { Stack } from '../Stack';

export type NetworkRoutes = {
  Musicians: undefined;
  ContactImport: undefined;
  BlockedMusicians: undefined;
};

export const NETWORK_SCREENS = <Stack.Group>{null}</Stack.Group>;
