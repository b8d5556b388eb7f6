// SKELETON
export function useInvitationLinks(): void {}
