export { MenuScreen as default } from '@/features/operator/menu/menu-screen';
