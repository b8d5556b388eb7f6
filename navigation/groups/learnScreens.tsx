// SKELETON
import { Stack } from '../Stack';

export type LearnRoutes = { Learn: undefined };

export const LEARN_SCREENS = <Stack.Group>{null}</Stack.Group>;
