export { InternalRequestScreen as default } from '../../../../screens/internal-requests/internal-request-screen.tsx';
