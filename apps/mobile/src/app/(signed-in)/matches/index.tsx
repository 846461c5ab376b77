export { ResultsScreen as default } from '../../../screens/search/results-screen.tsx';
