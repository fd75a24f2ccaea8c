import { screen } from '@testing-library/react-native';
import { setCart } from '../src/stores/cart';
import { buildCatalogItem, buildOrder, buildSellerDetail } from './factories';
import { mockRoute } from './fakeApi';
import { renderScreen } from './renderScreen';

export function mockSeller(fields = {}) {
  return mockRoute('GET /sellers/seller-1', buildSellerDetail(fields));
}

/** Accepts every order, and returns the mock of the request. */
export function mockPlaceOrder() {
  mockRoute('GET /orders/order-1', buildOrder());
  return mockRoute('POST /orders', ({ body }) => buildOrder({ paymentMethod: body.paymentMethod }));
}

export function waitForTracking() {
  return screen.findByRole('heading', { name: 'Waiting for Carlos' });
}

export async function renderCart(lines = [{ item: buildCatalogItem(), qty: 1 }]) {
  setCart({ seller: buildSellerDetail(), lines });
  const services = await renderScreen('Cart');
  await screen.findByText('Rua Felipe Camarão, 410');
  return services;
}
