export { Matches as default } from '@/components/matches/Matches';
