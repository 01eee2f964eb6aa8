export { RecentlyDeletedScreen as default } from '../../features/recentlyDeleted';
