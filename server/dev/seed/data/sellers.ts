import accounts from '../../../../dev/accounts.json' with { type: 'json' };
import type { SellerProfile } from '../../../src/modules/sellers/schemas.js';
import {
  GAS_13_KG,
  GAS_45_KG,
  NEW_CYLINDER,
  WATER_20_L,
  type CatalogItemSeed,
} from './products.js';
import type { UserSeed } from './users.js';

export interface SellerSeed {
  user: UserSeed;
  profile: Partial<SellerProfile>;
  /** The seed creates this many rated deliveries. */
  history: { deliveryCount: number; averageStars: number };
  catalog: CatalogItemSeed[];
  hasOverdueBill?: boolean;
}

interface ApplicantSeed extends Pick<SellerSeed, 'user' | 'profile'> {
  /** Selects `<prefix>-selfie.jpg` and `<prefix>-document.jpg` in dev/photos. */
  photoPrefix: string;
  submittedMinutesAgo: number;
}

export const APPROVED_SELLER: SellerSeed = {
  user: { name: 'Diego Martins', email: accounts.approvedSeller.email, phone: '51990000109' },
  profile: { cpf: '90010020993', referralCode: 'D6GM2T', vehiclePlate: 'JAF1C36' },
  history: { deliveryCount: 64, averageStars: 4.8 },
  catalog: [
    { ...GAS_13_KG, priceCents: 11_500, stock: 12 },
    { ...NEW_CYLINDER, priceCents: 29_500, stock: 6 },
    { ...GAS_45_KG, priceCents: 44_900, stock: 0 },
    { ...WATER_20_L, priceCents: 1800, stock: 2 },
  ],
};

export const OVERDUE_SELLER: SellerSeed = {
  user: { name: 'Otávio Nunes', email: accounts.overdueSeller.email, phone: '51990000110' },
  profile: { cpf: '90010021027', referralCode: 'X4TV7N', vehiclePlate: 'IUR4J58' },
  history: { deliveryCount: 36, averageStars: 4.5 },
  hasOverdueBill: true,
  catalog: [
    { ...GAS_13_KG, priceCents: 11_000, stock: 8 },
    { ...WATER_20_L, priceCents: 1700, stock: 10 },
  ],
};

export const NEW_SELLER: UserSeed = {
  name: 'Nina Azevedo',
  email: accounts.newSeller.email,
  phone: '51990000111',
};

/** The reviewer's queue, oldest first. */
export const APPLICANTS: ApplicantSeed[] = [
  {
    user: { name: 'Sérgio Kunz', email: 'sergio@botija.example', phone: '51990000114' },
    profile: { cpf: '90010021450', vehicle: 'other' },
    photoPrefix: 'sergio',
    submittedMinutesAgo: 1500,
  },
  {
    user: { name: 'Paulo Teixeira', email: 'paulo@botija.example', phone: '51990000112' },
    profile: { cpf: '90010021299', vehiclePlate: 'JAB2C34' },
    photoPrefix: 'paulo',
    submittedMinutesAgo: 130,
  },
  {
    user: { name: 'Juliana Prates', email: 'juliana@botija.example', phone: '51990000113' },
    profile: {
      cpf: '90010021370',
      vehicle: 'car',
      vehiclePlate: 'IXS7B04',
      anpAuthorizationNumber: 'GLP/RS0000001',
    },
    photoPrefix: 'juliana',
    submittedMinutesAgo: 25,
  },
];
