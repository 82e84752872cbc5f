export { TownsScreen as default } from '@/features/towns/towns-screen';
