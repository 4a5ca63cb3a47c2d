import { ChangePhoneScreen } from '../../../features/settings/account/ChangePhoneScreen';
import { createPasswordRoute } from '../../../features/settings/account/PasswordRoute';

export default createPasswordRoute(ChangePhoneScreen);
