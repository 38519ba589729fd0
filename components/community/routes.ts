import type {
  PostFilter,
  Registration,
  SharedDiveFilter,
  Shop,
} from '../../models';

export type CommunityRoutes = {
  Feed: undefined;
  Post: {postId: string};
  Composer:
    {diveId?: string; achievement?: string; spotId?: string} | undefined;
  PostList: {title: string; filter: PostFilter};
  SharedDives: {title: string; filter: SharedDiveFilter};
  SpotsMap: undefined;
  Spot: {spotId: string};
  SpotEditor: undefined;
  Tips: undefined;
  Person: {userId: string};
  ShopEditor: {shop: Shop | null};
  Benefits: undefined;
  TicketEditor: {registrations: Registration[]};
};
