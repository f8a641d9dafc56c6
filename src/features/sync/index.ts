export { createSyncStore } from './createSyncStore';
export { SyncBadge } from './SyncBadge';
export { SyncSettings } from './SyncSettings';
export { SyncContext, type SyncStore } from './syncStore';
