export type BackendFailure = 'offline';
