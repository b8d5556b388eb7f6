// SKELETON
export interface FilePicker {}
