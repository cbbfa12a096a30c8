/** Network access and token storage. */
export type CommunityServices = Record<never, never>;
