import type { Area } from '@restaurant-finder/domain';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beef from 'lucide-react-native/icons/beef';
import Beer from 'lucide-react-native/icons/beer';
import Bike from 'lucide-react-native/icons/bike';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Hamburger from 'lucide-react-native/icons/hamburger';
import Hotel from 'lucide-react-native/icons/hotel';
import House from 'lucide-react-native/icons/house';
import Martini from 'lucide-react-native/icons/martini';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pizza from 'lucide-react-native/icons/pizza';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';

export const areaIcons: Record<Area, LucideIcon> = {
  restaurant: Utensils,
  cafe_brunch: Coffee,
  snack: Sandwich,
  fast_food: Hamburger,
  pizza_delivery: Pizza,
  delivery_service: Bike,
  bakery: Croissant,
  butcher: Beef,
  pub: Beer,
  bar: Martini,
  hotel: Hotel,
  guesthouse: BedDouble,
  holiday_lodging: House,
  party_service: PartyPopper,
  catering: ChefHat,
  event_room: Wine,
  events: Ticket,
};
