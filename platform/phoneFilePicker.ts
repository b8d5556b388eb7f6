// SKELETON
import type { FilePicker } from '../services/device/FilePicker';

export const phoneFilePicker = {} as FilePicker;
