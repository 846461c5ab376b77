export { ArticleScreen as default } from '../../../screens/news/article-screen.tsx';
