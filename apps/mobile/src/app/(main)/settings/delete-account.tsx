import { DeleteAccountScreen } from '../../../features/settings/account/DeleteAccountScreen';
import { createPasswordRoute } from '../../../features/settings/account/PasswordRoute';

export default createPasswordRoute(DeleteAccountScreen);
