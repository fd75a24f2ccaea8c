import type { Coordinates } from '../../../src/utils/geo.js';
import {
  GAS_13_KG,
  GAS_20_KG,
  GAS_45_KG,
  GAS_5_KG,
  NEW_CYLINDER,
  NEW_JUG,
  WATER_10_L,
  WATER_20_L,
} from './products.js';
import type { SellerSeed } from './sellers.js';

export interface SimulatedSellerSeed extends SellerSeed {
  /** Where the seller waits between orders. */
  position: Coordinates;
  ignoresOffers?: boolean;
}

/** The distances are from the test buyer's home. */
export const SIMULATED_SELLERS: SimulatedSellerSeed[] = [
  {
    user: { name: 'Carlos Lima', email: 'carlos@botija.example', phone: '51990000101' },
    profile: { cpf: '90010020136', referralCode: 'K7MQ4X', vehiclePlate: 'IZX4B21' },
    history: { deliveryCount: 210, averageStars: 4.9 },
    position: { lat: -30.0297, lng: -51.2175 }, // Independência, 0.8 km
    catalog: [
      { ...GAS_13_KG, priceCents: 9800, stock: 18 },
      { ...GAS_45_KG, priceCents: 44_900, stock: 0 },
      { ...WATER_20_L, priceCents: 1800, stock: 3 },
      { ...NEW_JUG, priceCents: 4200, stock: 8 },
    ],
  },
  {
    user: { name: 'Marta Silveira', email: 'marta@botija.example', phone: '51990000102' },
    profile: {
      cpf: '90010020217',
      referralCode: 'M4RT2S',
      vehicle: 'car',
      vehiclePlate: 'JBC7D45',
    },
    history: { deliveryCount: 146, averageStars: 4.8 },
    position: { lat: -30.0372, lng: -51.1966 }, // Rio Branco, 1.4 km
    catalog: [
      { ...GAS_13_KG, priceCents: 9490, stock: 24 },
      { ...NEW_CYLINDER, priceCents: 28_900, stock: 6 },
      { ...GAS_45_KG, priceCents: 42_900, stock: 2 },
      { ...WATER_20_L, priceCents: 1600, stock: 20 },
      { ...WATER_10_L, priceCents: 1100, stock: 12 },
    ],
  },
  {
    user: { name: 'João Becker', email: 'joao@botija.example', phone: '51990000103' },
    profile: { cpf: '90010020306', referralCode: 'JB6K9R', vehiclePlate: 'IWT2F08' },
    history: { deliveryCount: 58, averageStars: 4.6 },
    position: { lat: -30.0355, lng: -51.2412 }, // Centro Histórico, 3.0 km
    catalog: [
      { ...GAS_13_KG, priceCents: 11_200, stock: 9 },
      { ...WATER_20_L, priceCents: 1400, stock: 14 },
    ],
  },
  {
    user: { name: 'Rafael Dorneles', email: 'rafael@botija.example', phone: '51990000104' },
    profile: { cpf: '90010020489', referralCode: 'R3FD8N', vehiclePlate: 'JDA9H63' },
    history: { deliveryCount: 0, averageStars: 0 },
    position: { lat: -30.021, lng: -51.1794 }, // Boa Vista, 3.3 km
    catalog: [
      { ...GAS_13_KG, priceCents: 10_500, stock: 2 },
      { ...WATER_20_L, priceCents: 1700, stock: 0 },
    ],
  },
  {
    user: { name: 'Luciana Fagundes', email: 'luciana@botija.example', phone: '51990000105' },
    profile: {
      cpf: '90010020560',
      referralCode: 'LC5F7G',
      vehicle: 'car',
      vehiclePlate: 'IYP5C77',
    },
    history: { deliveryCount: 83, averageStars: 4.7 },
    position: { lat: -30.0463, lng: -51.1739 }, // Jardim Botânico, 3.8 km
    catalog: [
      { ...GAS_13_KG, priceCents: 11_800, stock: 15 },
      { ...GAS_5_KG, priceCents: 6200, stock: 7 },
      { ...WATER_20_L, priceCents: 2000, stock: 10 },
    ],
  },
  {
    user: { name: 'Valdir Machado', email: 'valdir@botija.example', phone: '51990000106' },
    profile: {
      cpf: '90010020640',
      referralCode: 'V8DM3C',
      vehicle: 'other',
      vehiclePlate: 'IQL8A19',
    },
    history: { deliveryCount: 21, averageStars: 3.9 },
    position: { lat: -30.0349, lng: -51.1627 }, // Três Figueiras, 4.6 km
    ignoresOffers: true,
    catalog: [
      { ...GAS_13_KG, priceCents: 12_500, stock: 30 },
      { ...GAS_20_KG, priceCents: 21_900, stock: 4 },
      { ...WATER_20_L, priceCents: 1900, stock: 16 },
    ],
  },
  {
    user: { name: 'Tiago Rossato', email: 'tiago@botija.example', phone: '51990000107' },
    profile: { cpf: '90010020721', referralCode: 'T2GR6S', vehiclePlate: 'JCE3G52' },
    history: { deliveryCount: 34, averageStars: 4.4 },
    position: { lat: -30.0965, lng: -51.2385 }, // Cristal, 7.5 km
    catalog: [
      { ...GAS_13_KG, priceCents: 10_900, stock: 0 },
      { ...WATER_20_L, priceCents: 1500, stock: 25 },
    ],
  },
  {
    user: { name: 'Neusa Schmitt', email: 'neusa@botija.example', phone: '51990000108' },
    profile: {
      cpf: '90010020802',
      referralCode: 'N9SC5H',
      vehicle: 'car',
      vehiclePlate: 'IVN6E90',
    },
    history: { deliveryCount: 40, averageStars: 5 },
    position: { lat: -29.8556, lng: -51.18 }, // Esteio, 20 km
    catalog: [
      { ...GAS_13_KG, priceCents: 9400, stock: 20 },
      { ...NEW_CYLINDER, priceCents: 27_500, stock: 3 },
      { ...WATER_20_L, priceCents: 1400, stock: 18 },
    ],
  },
];
