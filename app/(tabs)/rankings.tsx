export { Rankings as default } from '@/components/rankings/Rankings';
