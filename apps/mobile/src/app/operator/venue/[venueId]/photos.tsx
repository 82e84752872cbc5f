export { PhotosScreen as default } from '@/features/operator/photos/photos-screen';
