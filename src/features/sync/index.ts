export { createSyncStore } from './createSyncStore';
export { SyncContext, type SyncStore } from './syncStore';
