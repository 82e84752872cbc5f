export { MenuScreen as default } from '@/features/venue/menu-screen';
