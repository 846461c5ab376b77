export { DevelopmentScreen as default } from '../../../screens/developments/development-screen.tsx';
