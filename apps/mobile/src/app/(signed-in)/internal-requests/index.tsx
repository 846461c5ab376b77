export { InternalRequestsScreen as default } from '../../../screens/internal-requests/internal-requests-screen.tsx';
