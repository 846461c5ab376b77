export { AgencyRequestsScreen as default } from '../../screens/client-requests/agency-requests-screen.tsx';
