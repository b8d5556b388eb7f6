// SKELETON
import type { Clipboard } from '../services/device/Clipboard';

export const phoneClipboard = {} as Clipboard;
