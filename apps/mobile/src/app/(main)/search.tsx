export { SearchScreen as default } from '../../features/users/SearchScreen';
