export { ENTITIES } from '@evenkeel/core/sync/entities';
export { buildServer } from '@evenkeel/server/buildServer';
export { openDiary } from '@/store/openDiary';
export { syncOnce } from '@/store/syncOnce';
