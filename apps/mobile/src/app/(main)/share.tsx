export { ShareScreen as default } from '../../features/media/share/ShareScreen';
