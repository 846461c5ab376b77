export { DirectoryScreen as default } from '../../../screens/staff/directory-screen.tsx';
