import { findCurrentPosition } from './currentPosition';

it('resolves to null after 10 s without a fix', async () => {
  const position = findCurrentPosition({ getCurrentPosition: () => new Promise(() => undefined) });

  jest.advanceTimersByTime(10_000);

  expect(await position).toBeNull();
});

it("resolves to null when the phone's location is off", async () => {
  const getCurrentPosition = () => Promise.reject(new Error('Location services are disabled'));

  expect(await findCurrentPosition({ getCurrentPosition })).toBeNull();
});
