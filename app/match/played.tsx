export { PlayedForm as default } from '@/components/matches/PlayedForm';
