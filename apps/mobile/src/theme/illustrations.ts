import guitar from '@lobehub/fluent-emoji-3d/assets/1f3b8.webp';
import town from '@lobehub/fluent-emoji-3d/assets/1f3d8-fe0f.webp';
import house from '@lobehub/fluent-emoji-3d/assets/1f3e1.webp';
import hotel from '@lobehub/fluent-emoji-3d/assets/1f3e8.webp';
import tag from '@lobehub/fluent-emoji-3d/assets/1f3f7-fe0f.webp';
import speechBubble from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import pin from '@lobehub/fluent-emoji-3d/assets/1f4cd.webp';
import antenna from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import envelope from '@lobehub/fluent-emoji-3d/assets/1f4e8.webp';
import mailbox from '@lobehub/fluent-emoji-3d/assets/1f4ed.webp';
import camera from '@lobehub/fluent-emoji-3d/assets/1f4f7.webp';
import calendar from '@lobehub/fluent-emoji-3d/assets/1f5d3-fe0f.webp';
import map from '@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp';
import barrier from '@lobehub/fluent-emoji-3d/assets/1f6a7.webp';
import serviceBell from '@lobehub/fluent-emoji-3d/assets/1f6ce-fe0f.webp';
import bed from '@lobehub/fluent-emoji-3d/assets/1f6cf-fe0f.webp';
import scooter from '@lobehub/fluent-emoji-3d/assets/1f6f5.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import garlic from '@lobehub/fluent-emoji-3d/assets/1f9c4.webp';
import luggage from '@lobehub/fluent-emoji-3d/assets/1f9f3.webp';
import hotDog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import sunflower from '@lobehub/fluent-emoji-3d/assets/1f33b.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import spaghetti from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import ticket from '@lobehub/fluent-emoji-3d/assets/1f39f-fe0f.webp';
import search from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import tree from '@lobehub/fluent-emoji-3d/assets/1f333.webp';
import chili from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import drumstick from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import iceCream from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import soup from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';
import cocktail from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import tropicalDrink from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import gift from '@lobehub/fluent-emoji-3d/assets/1f381.webp';
import balloon from '@lobehub/fluent-emoji-3d/assets/1f388.webp';
import party from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import key from '@lobehub/fluent-emoji-3d/assets/1f511.webp';
import bell from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import champagne from '@lobehub/fluent-emoji-3d/assets/1f942.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import bacon from '@lobehub/fluent-emoji-3d/assets/1f953.webp';
import baguette from '@lobehub/fluent-emoji-3d/assets/1f956.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import pan from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import takeaway from '@lobehub/fluent-emoji-3d/assets/1f961.webp';
import soda from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import steak from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import checkMark from '@lobehub/fluent-emoji-3d/assets/2705.webp';
import heart from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';

/** Microsoft's Fluent Emoji 3D (MIT). The files are 256 px, so they are sharp up to 104 pt. */
export const illustrations = {
  spaghetti,
  coffee,
  flatbread,
  burger,
  pizza,
  scooter,
  pretzel,
  steak,
  beer,
  cocktail,
  hotel,
  bed,
  house,
  party,
  pan,
  champagne,
  ticket,
  camera,
  heart,
  search,
  serviceBell,
  tag,
  calendar,
  mailbox,
  town,
  pin,
  map,
  antenna,
  barrier,
  key,
  envelope,
  speechBubble,
  checkMark,
  bell,
  salad,
  tomato,
  garlic,
  wine,
  cheese,
  croissant,
  cake,
  cookie,
  strawberry,
  fries,
  hotDog,
  soda,
  chili,
  bread,
  baguette,
  cupcake,
  bacon,
  drumstick,
  lemon,
  tropicalDrink,
  luggage,
  moon,
  tree,
  sunflower,
  balloon,
  gift,
  guitar,
  takeaway,
  soup,
  sushi,
  noodles,
  curry,
  iceCream,
};

export type IllustrationName = keyof typeof illustrations;
