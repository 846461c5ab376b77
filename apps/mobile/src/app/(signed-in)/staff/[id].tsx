export { ContactScreen as default } from '../../../screens/staff/contact-screen.tsx';
