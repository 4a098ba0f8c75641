export { FindTeam as default } from '@/components/team/FindTeam';
