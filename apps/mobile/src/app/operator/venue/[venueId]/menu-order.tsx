export { MenuOrderScreen as default } from '@/features/operator/menu/menu-order-screen';
