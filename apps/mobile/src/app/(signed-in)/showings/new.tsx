export { NewShowingScreen as default } from '../../../screens/showings/new-showing-screen.tsx';
