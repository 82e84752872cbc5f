export { MenuImportScreen as default } from '@/features/operator/menu/menu-import-screen';
