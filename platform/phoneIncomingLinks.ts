// SKELETON
import type { IncomingLinks } from '../services/device/IncomingLinks';

export const phoneIncomingLinks = {} as IncomingLinks;
