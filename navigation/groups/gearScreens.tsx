import { GearBoardScreen } from '../../screens/gear/GearBoardScreen';
import { GearPostCreateScreen } from '../../screens/gear/GearPostCreateScreen';
import { GearReplyCreateScreen } from '../../screens/gear/GearReplyCreateScreen';
import { Stack } from '../Stack';

export type GearRoutes = {
  GearBoard: { gearPostId?: string };
  GearPostCreate: undefined;
  GearReplyCreate: { postId: string; item: string };
};

export const GEAR_SCREENS = (
  <Stack.Group>
    <Stack.Screen name="GearBoard" component={GearBoardScreen} />
    <Stack.Screen name="GearPostCreate" component={GearPostCreateScreen} />
    <Stack.Screen name="GearReplyCreate" component={GearReplyCreateScreen} />
  </Stack.Group>
);
