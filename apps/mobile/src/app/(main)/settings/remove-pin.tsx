export { RemovePinScreen as default } from '../../../features/settings/lock/PinSettingsScreens';
