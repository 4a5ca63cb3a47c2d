export { ExportScreen as default } from '../../../features/settings/account/ExportScreen';
