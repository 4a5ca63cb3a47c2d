export { AttachScreen as default } from '../../features/media/picker/AttachScreen';
