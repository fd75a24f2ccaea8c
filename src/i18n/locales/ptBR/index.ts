import { account } from './account';
import { addresses } from './addresses';
import { auth } from './auth';
import { billing } from './billing';
import { cart } from './cart';
import { catalog } from './catalog';
import { checkout } from './checkout';
import { common } from './common';
import { dashboard } from './dashboard';
import { delivery } from './delivery';
import { errors } from './errors';
import { gasSafety } from './gasSafety';
import { home } from './home';
import { notifications } from './notifications';
import { offers } from './offers';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { photos } from './photos';
import { privacy } from './privacy';
import { rating } from './rating';
import { referral } from './referral';
import { reviewer } from './reviewer';
import { sellers } from './sellers';
import { store } from './store';
import { tracking } from './tracking';

export const ptBR = {
  account,
  addresses,
  auth,
  billing,
  cart,
  catalog,
  checkout,
  common,
  dashboard,
  delivery,
  errors,
  gasSafety,
  home,
  notifications,
  offers,
  onboarding,
  orders,
  photos,
  privacy,
  rating,
  referral,
  reviewer,
  sellers,
  store,
  tracking,
};
