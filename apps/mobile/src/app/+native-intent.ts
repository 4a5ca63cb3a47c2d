export { redirectShareLink as redirectSystemPath } from '../features/media/share/share-link';
