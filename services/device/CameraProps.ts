// SKELETON
export interface CameraProps {}
