import { buildAddress } from '../../../test/factories';
import { buildNavigationLinks } from './navigationLinks';

function getGoogleDestination(address, target) {
  const [googleLink] = buildNavigationLinks(address, target);
  return new URL(googleLink.url).searchParams.get('destination');
}

it("navigates to the pin's coordinates", () => {
  const address = buildAddress({ lat: -30.0335, lng: -51.2105 });

  expect(getGoogleDestination(address, 'pin')).toBe('-30.0335,-51.2105');
});

it('keeps a typed address with URL characters in one parameter', () => {
  const address = buildAddress({ street: 'Beco A&B', number: '#4' });

  expect(getGoogleDestination(address, 'address')).toBe('Beco A&B, #4, Bom Fim, Porto Alegre – RS');
});
