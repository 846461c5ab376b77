export { TransferScreen as default } from '../../../../screens/client-requests/transfer-screen.tsx';
