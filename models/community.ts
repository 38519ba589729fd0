export type CommunityFailure = never;
