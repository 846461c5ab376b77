export { ShowingScreen as default } from '../../../../screens/showings/showing-screen.tsx';
