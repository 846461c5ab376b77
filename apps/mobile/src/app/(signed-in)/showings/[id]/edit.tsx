export { EditShowingScreen as default } from '../../../../screens/showings/edit-showing-screen.tsx';
