export { Tournaments as default } from '@/components/tournaments/Tournaments';
