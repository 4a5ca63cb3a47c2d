import { EditContactScreen } from '../../../../features/contacts/EditContactScreen';
import { createUserRoute } from '../../../../features/users/UserRoute';

export default createUserRoute(EditContactScreen);
