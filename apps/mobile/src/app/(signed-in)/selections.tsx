export { SentSelectionsScreen as default } from '../../screens/selections/sent-selections-screen.tsx';
