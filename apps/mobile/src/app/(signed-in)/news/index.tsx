export { NewsScreen as default } from '../../../screens/news/news-screen.tsx';
