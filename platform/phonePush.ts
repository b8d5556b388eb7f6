// SKELETON
import type { Push } from '../services/device/Push';

export const phonePush = {} as Push;
