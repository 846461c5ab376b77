export { RequestScreen as default } from '../../../../screens/client-requests/request-screen.tsx';
