export { BlockedUsersScreen as default } from '../../../features/blocks/BlockedUsersScreen';
