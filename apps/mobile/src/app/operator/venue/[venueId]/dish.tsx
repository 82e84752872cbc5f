export { DishScreen as default } from '@/features/operator/menu/dish-screen';
