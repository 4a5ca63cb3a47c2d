export { SearchScreen as default } from '../../features/contacts/SearchScreen';
