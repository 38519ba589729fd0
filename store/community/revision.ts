export {communityChanged} from './api';
