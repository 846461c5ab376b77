export { ApplicationScreen as default } from '../../../../screens/mortgages/application-screen.tsx';
