import { ChangeEmailScreen } from '../../../features/settings/account/ChangeEmailScreen';
import { createPasswordRoute } from '../../../features/settings/account/PasswordRoute';

export default createPasswordRoute(ChangeEmailScreen);
