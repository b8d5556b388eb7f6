// SKELETON
import type { Photos } from '../services/device/Photos';

export const phonePhotos = {} as Photos;
