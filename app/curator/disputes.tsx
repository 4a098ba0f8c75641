export { ReviewList as default } from '@/components/matches/ReviewList';
