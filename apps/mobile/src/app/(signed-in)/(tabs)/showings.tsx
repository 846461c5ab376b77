export { ShowingsScreen as default } from '../../../screens/showings/showings-screen.tsx';
