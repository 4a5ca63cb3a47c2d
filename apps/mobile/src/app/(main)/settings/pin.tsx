export { SetPinScreen as default } from '../../../features/settings/lock/PinSettingsScreens';
