export { ApplicationsScreen as default } from '../../../../screens/mortgages/applications-screen.tsx';
