export { MyPage as default } from '@/components/me/MyPage';
