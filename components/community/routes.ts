export type CommunityRoutes = {
  Feed: undefined;
  Composer:
    {diveId?: string; achievement?: string; spotId?: string} | undefined;
};
