import type {Route} from '../../../models';

export const communityRoutes = {} satisfies Record<string, Route>;
