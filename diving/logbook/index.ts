export {defaultGfHigh} from './exposure';
export * from './gearService';
export * from './listedDive';
export * from './metrics';
export * from './samples';
export * from './search';
export * from './simulation';
export * from './totals';
