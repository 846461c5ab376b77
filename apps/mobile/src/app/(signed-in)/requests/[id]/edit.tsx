export { EditRequestScreen as default } from '../../../../screens/client-requests/edit-request-screen.tsx';
