export { ShowingResultScreen as default } from '../../../../screens/showings/showing-result-screen.tsx';
