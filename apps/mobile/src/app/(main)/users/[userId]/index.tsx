import { ProfileScreen } from '../../../../features/users/ProfileScreen';
import { createUserRoute } from '../../../../features/users/UserRoute';

export default createUserRoute(ProfileScreen);
