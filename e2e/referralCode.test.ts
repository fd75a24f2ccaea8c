import { createBuyer, createOnlineSeller } from './support/accounts';
import { signIn } from './support/auth';
import { getButton } from './support/controls';
import { expect, test } from './support/test';

function getStoreHeader(page, seller) {
  return page.getByRole('button', { name: new RegExp(`${seller.name}.*20.0 km.*Reviews`) });
}

test('a referral code opens the store of a seller outside the radius', async ({ openApp }) => {
  const seller = await createOnlineSeller({ distanceKm: 20 });
  const page = await openApp(await createBuyer());
  await getButton(page, 'home.codeField').click();

  await page.getByRole('textbox').pressSequentially(seller.referralCode.toLowerCase());

  await expect(getStoreHeader(page, seller)).toBeVisible();
});

test('a link opened while signed out leads to the store after the sign-in', async ({ openApp }) => {
  const seller = await createOnlineSeller({ distanceKm: 20 });
  const page = await openApp(undefined, { path: `/seller/${seller.referralCode}` });

  await signIn(page, await createBuyer());

  await expect(getStoreHeader(page, seller)).toBeVisible();
});

test('going back from a linked store leads to Home', async ({ openApp }) => {
  const seller = await createOnlineSeller({ distanceKm: 20 });
  const page = await openApp(await createBuyer(), { path: `/seller/${seller.referralCode}` });
  await expect(getStoreHeader(page, seller)).toBeVisible();

  await getButton(page, 'common.back').click();

  await expect(getButton(page, 'home.codeField')).toBeVisible();
});
