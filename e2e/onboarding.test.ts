import { createBuyer, createDraftSeller, createReviewer } from './support/accounts';
import { startSignUp } from './support/auth';
import { openTab } from './support/controls';
import { expect, test } from './support/test';
import { CAMERA_GRANTED, takeSamplePhoto } from './support/verification';

const CPF = '529.982.247-25';

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function enterCpf(page, cpf) {
  await page.getByRole('textbox', { name: 'CPF' }).fill(cpf);
  await pressButton(page, 'Continue');
}

async function takePhotosAndSubmit(page) {
  await takeSamplePhoto(page, 'One face');
  await pressButton(page, 'Continue');
  await takeSamplePhoto(page, 'Document');
  await pressButton(page, 'Use this photo');
  await pressButton(page, 'Agree and send');
}

async function signUpAsSeller(page, name) {
  await startSignUp(page, { role: 'seller', name });
  await page.getByRole('textbox', { name: 'Email' }).fill('paulo@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('correct horse battery');
  await pressButton(page, 'Create account');
}

test('takes a new seller from sign-up, through a rejection, to an accepted order', async ({
  openApp,
}) => {
  test.slow();
  const permissions = {
    camera: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
  };
  const sellerPage = await openApp(undefined, { device: { permissions } });

  await test.step('the seller signs up and submits', async () => {
    await signUpAsSeller(sellerPage, 'Paulo Teixeira');
    await enterCpf(sellerPage, CPF);
    await takePhotosAndSubmit(sellerPage);
    await expect(sellerPage.getByRole('heading', { name: 'Under review' })).toBeVisible();
  });

  const reviewerPage = await openApp(await createReviewer());

  await test.step('the reviewer rejects', async () => {
    await pressButton(reviewerPage, /Paulo Teixeira/);
    await pressButton(reviewerPage, 'Reject');
    await reviewerPage.getByRole('radio', { name: 'Unreadable document' }).click();
    await pressButton(reviewerPage, 'Reject registration');
    await expect(sellerPage.getByText("We couldn't read your document")).toBeVisible();
  });

  await test.step('the seller resubmits the prefilled details', async () => {
    await pressButton(sellerPage, 'Fix and resubmit');
    await expect(sellerPage.getByRole('textbox', { name: 'CPF' })).toHaveValue(CPF);
    await pressButton(sellerPage, 'Continue');
    await takePhotosAndSubmit(sellerPage);
    await expect(sellerPage.getByRole('heading', { name: 'Under review' })).toBeVisible();
  });

  await test.step('the reviewer approves', async () => {
    await pressButton(reviewerPage, /Paulo Teixeira/);
    await pressButton(reviewerPage, 'Approve');
    await pressButton(reviewerPage, 'Approve driver');
    await expect(sellerPage.getByRole('heading', { name: "You're approved!" })).toBeVisible();
  });

  await test.step('the seller adds an item and goes online', async () => {
    await pressButton(sellerPage, 'Set up my catalog');
    await pressButton(sellerPage, /Cooking gas/);
    await sellerPage.getByRole('textbox', { name: 'Price' }).fill('115');
    await sellerPage.getByRole('textbox', { name: 'Stock' }).fill('5');
    await pressButton(sellerPage, 'Put on sale');
    await openTab(sellerPage, 'Today');
    await sellerPage.getByRole('switch', { name: 'Online' }).click();
    await expect(sellerPage.getByText("You're online")).toBeVisible();
  });

  await test.step('a buyer orders from Home and the seller accepts', async () => {
    const buyerPage = await openApp(await createBuyer());
    await pressButton(buyerPage, /^Order from Paulo/);
    await pressButton(buyerPage, /^Place order/);
    await pressButton(sellerPage, 'Accept');
    await expect(buyerPage.getByRole('listitem', { name: /^Accepted, \d/ })).toBeVisible();
  });
});

test('refuses a selfie with no face and submits nothing', async ({ openApp }) => {
  const seller = await createDraftSeller();
  const page = await openApp(seller, CAMERA_GRANTED);
  await enterCpf(page, CPF);

  await takeSamplePhoto(page, 'No face');

  await expect(page.getByText('Take the photo again')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
  expect((await seller.api.GET('/sellers/me')).data.verification).toBe('draft');
});

test('lets a seller leave onboarding and reach Account', async ({ openApp }) => {
  const page = await openApp(await createDraftSeller());

  await pressButton(page, 'Back');
  await openTab(page, 'Account');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});
