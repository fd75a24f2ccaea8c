import accounts from '../../../../dev/accounts.json' with { type: 'json' };
import type { AddressInput } from '../../../src/modules/addresses/schemas.js';

export interface UserSeed {
  name: string;
  email: string;
  phone: string;
}

export interface BuyerSeed {
  user: UserSeed;
  /** In Porto Alegre. The first is the default. */
  addresses: Omit<AddressInput, 'city' | 'state'>[];
}

/** A seeded user who is not a test login has the test buyer's password. */
export function getPassword({ email }: UserSeed): string {
  const login = Object.values(accounts).find((account) => account.email === email);
  return (login ?? accounts.buyer).password;
}

export const REVIEWER: UserSeed = {
  name: 'Rita Campos',
  email: accounts.reviewer.email,
  phone: '51990000001',
};

export const TEST_BUYER_HOME = { lat: -30.0335, lng: -51.2105 };

export const TEST_BUYER: BuyerSeed = {
  user: { name: 'Ana Souza', email: accounts.buyer.email, phone: '51990000002' },
  addresses: [
    {
      label: 'Casa',
      street: 'Rua Felipe Camarão',
      number: '410',
      complement: 'Apto 302',
      district: 'Bom Fim',
      deliveryInstructions: 'Portão azul. Tocar no 302.',
      ...TEST_BUYER_HOME,
    },
    {
      label: 'Casa da mãe',
      street: 'Rua da República',
      number: '575',
      district: 'Cidade Baixa',
      lat: -30.0398,
      lng: -51.2249,
    },
    {
      label: 'Trabalho',
      street: 'Rua Padre Chagas',
      number: '185',
      complement: 'Sala 504',
      district: 'Moinhos de Vento',
      deliveryInstructions: 'Avisar na portaria.',
      lat: -30.0243,
      lng: -51.2029,
    },
  ],
};

export const SIMULATED_BUYER: BuyerSeed = {
  user: { name: 'Beatriz Moraes', email: 'beatriz@botija.example', phone: '51990000003' },
  addresses: [
    {
      label: 'Casa',
      street: 'Rua Fernandes Vieira',
      number: '288',
      complement: 'Apto 41',
      district: 'Bom Fim',
      deliveryInstructions: 'Prédio amarelo. Interfone 41.',
      lat: -30.0318,
      lng: -51.2118,
    },
  ],
};

/** The buyer of the deliveries behind the sellers' ratings and bills. */
export const HISTORY_BUYER: BuyerSeed = {
  user: { name: 'Helena Costa', email: 'helena@botija.example', phone: '51990000004' },
  addresses: [
    { street: 'Rua Vasco da Gama', district: 'Bom Fim', lat: -30.0316, lng: -51.2109 },
    { street: 'Rua Miguel Tostes', district: 'Rio Branco', lat: -30.0331, lng: -51.2047 },
    { street: 'Rua Santana', district: 'Santana', lat: -30.0421, lng: -51.2093 },
    { street: 'Rua João Alfredo', district: 'Cidade Baixa', lat: -30.0408, lng: -51.2246 },
    { street: 'Rua Santo Antônio', district: 'Floresta', lat: -30.0266, lng: -51.2141 },
  ].map((address) => ({ ...address, label: address.district, number: '120' })),
};
