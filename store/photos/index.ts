export {locatePhoto, pickPhotos} from './saga';
