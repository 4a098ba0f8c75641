export { ReviewList as default } from '@/components/curator/ReviewList';
