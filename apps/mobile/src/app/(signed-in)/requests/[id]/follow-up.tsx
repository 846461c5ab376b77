export { FollowUpScreen as default } from '../../../../screens/client-requests/follow-up-screen.tsx';
