// SKELETON
import type { Sharing } from '../services/device/Sharing';

export const phoneSharing = {} as Sharing;
