// SKELETON
export function useNotificationTaps(): void {}
