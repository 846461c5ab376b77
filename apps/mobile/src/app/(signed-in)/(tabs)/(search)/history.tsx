export { HistoryScreen as default } from '../../../../screens/search/history-screen.tsx';
