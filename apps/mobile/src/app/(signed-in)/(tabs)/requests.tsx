export { RequestsScreen as default } from '../../../screens/client-requests/requests-screen.tsx';
