export { FilterScreen as default } from '../../../screens/search/filter-screen.tsx';
