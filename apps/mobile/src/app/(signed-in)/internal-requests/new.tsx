export { NewInternalRequestScreen as default } from '../../../screens/internal-requests/new-internal-request-screen.tsx';
