export {DrawnMap as SystemMap} from './DrawnMap';

export const lacksMapKey = false;
