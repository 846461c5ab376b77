export { RatingScreen as default } from '../../screens/ratings/rating-screen.tsx';
