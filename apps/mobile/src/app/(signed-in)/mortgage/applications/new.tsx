export { NewApplicationScreen as default } from '../../../../screens/mortgages/new-application-screen.tsx';
