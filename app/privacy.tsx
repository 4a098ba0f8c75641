export { Privacy as default } from '@/components/auth/Privacy';
