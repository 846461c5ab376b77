export { NewRequestScreen as default } from '../../../screens/client-requests/new-request-screen.tsx';
