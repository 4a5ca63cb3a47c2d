export { EditProfileScreen as default } from '../../../features/users/EditProfileScreen';
