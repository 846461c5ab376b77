export { FinishScreen as default } from '../../../../screens/internal-requests/finish-screen.tsx';
