export { RequestCodeScreen as default } from '../../features/auth/RequestCodeScreen';
