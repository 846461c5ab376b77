export { UpdatesScreen as default } from '../../screens/notifications/updates-screen.tsx';
