import type { Amenity } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Dog from 'lucide-react-native/icons/dog';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Flower from 'lucide-react-native/icons/flower';
import Leaf from 'lucide-react-native/icons/leaf';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Sun from 'lucide-react-native/icons/sun';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import Wifi from 'lucide-react-native/icons/wifi';

export const amenityIcons: Record<Amenity, LucideIcon> = {
  terrace: Sun,
  step_free: Accessibility,
  parking: SquareParking,
  wifi: Wifi,
  dogs: Dog,
  card_payment: CreditCard,
  takeaway: ShoppingBag,
  delivery: Bike,
  children: Baby,
  vegetarian: Leaf,
  vegan: Sprout,
  gluten_free: WheatOff,
  halal: MoonStar,
  organic: Flower,
  breakfast: EggFried,
  live_music: Music,
};
