import { screen } from 'expo-router/testing-library';
import { DEFAULT_NOW } from '../support/createTestPlatform';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  press,
  pressTab,
  pressTwice,
  setBillingState,
} from '../support/screenActions';
import { getButton, listAnnouncements } from '../support/screenQueries';

const STORE_DELAY_MS = 5000;
const HOUR_MS = 60 * 60 * 1000;

function renderWithBilling(billingState, options) {
  return renderApp({ beforeLaunch: ({ billing }) => billing.setState(billingState), ...options });
}

const renderPaywall = (billingState) => renderWithBilling(billingState, { url: '/paywall' });

function expectToast(message) {
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listAnnouncements()).toContain(message);
}

describe('the price', () => {
  test('comes from the store, beside the renewal terms', async () => {
    await renderPaywall();

    expect(screen.getByText('$4.99 / week')).toBeOnTheScreen();
    expect(screen.getByText(/unless you cancel at least 24 hours before/)).toBeOnTheScreen();
  });

  test('has a placeholder until a slow store answers', async () => {
    const app = await renderPaywall({ delayMs: STORE_DELAY_MS });
    expect(screen.getByRole('progressbar', { name: 'Loading the price' })).toBeOnTheScreen();

    await advanceTime(app, STORE_DELAY_MS);

    expect(screen.getByText('$4.99 / week')).toBeOnTheScreen();
  });

  test('can be loaded again after a failure', async () => {
    const app = await renderPaywall({ failureCode: 'network' });
    expect(screen.getByText("Couldn't load the price")).toBeOnTheScreen();
    await setBillingState(app, { failureCode: null });

    await press('Try again');

    expect(screen.getByText('$4.99 / week')).toBeOnTheScreen();
  });
});

test.each([
  ['Terms', '/about/terms'],
  ['Privacy', '/about/privacy'],
])('"%s" opens %s', async (buttonName, expectedPathname) => {
  await renderPaywall();

  await press(buttonName);

  expect(screen).toHavePathname(expectedPathname);
});

describe('"Subscribe"', () => {
  test('closes the Paywall and removes the counter from Home', async () => {
    await renderApp();
    await press('Go unlimited');

    await press('Subscribe');

    expectToast('Welcome to Dapple Plus');
    expect(screen).toHavePathname('/');
    expect(screen.queryByText(/left this week/)).toBeNull();
  });

  test('starts one purchase for a double tap', async () => {
    const { billing } = await renderPaywall({ delayMs: STORE_DELAY_MS });
    jest.spyOn(billing, 'purchase');

    await pressTwice('Subscribe');

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('is busy, and disables "Restore", until the store answers', async () => {
    await renderPaywall({ delayMs: STORE_DELAY_MS });

    await press('Subscribe');

    expect(getButton('Subscribe')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('unlocks nothing while the purchase is pending', async () => {
    await renderPaywall({ purchaseResult: 'pending' });

    await press('Subscribe');

    expectToast('Your purchase is pending. Dapple Plus unlocks once the store confirms it.');
    expect(screen).toHavePathname('/paywall');
  });

  test('closes the Paywall when a pending purchase is approved', async () => {
    const app = await renderPaywall({ purchaseResult: 'pending' });
    await press('Subscribe');

    await setBillingState(app, { subscription: 'active' });

    expect(screen).toHavePathname('/');
  });
});

describe('"Restore"', () => {
  test('returns an earlier subscription', async () => {
    await renderPaywall({ subscription: 'restorable' });

    await press('Restore');

    expectToast('Your subscription is restored');
    expect(screen).toHavePathname('/');
  });

  test('says when there is nothing to restore', async () => {
    await renderPaywall();

    await press('Restore');

    expectToast("There's no active subscription to restore.");
  });
});

describe.each(['Subscribe', 'Restore'])('a failure of "%s"', (buttonName) => {
  test.each([
    ['cancelled', "Cancelled. You weren't charged."],
    ['unavailable', "The store isn't available right now. Try again later."],
    ['network', "Couldn't reach the store. Check your connection."],
  ])('with the code %s is a toast', async (failureCode, expectedMessage) => {
    await renderPaywall({ failureCode });

    await press(buttonName);

    expectToast(expectedMessage);
    expect(screen).toHavePathname('/paywall');
  });
});

test('a toast disappears by itself', async () => {
  const app = await renderPaywall();
  await press('Restore');

  await advanceTime(app, 10_000);

  expect(screen.queryByText("There's no active subscription to restore.")).toBeNull();
});

describe('the action that opened the Paywall', () => {
  test('continues after subscribing', async () => {
    await renderApp();
    await pressTab('Chat');

    await press('Subscribe');

    expect(screen).toHavePathname('/chat');
  });

  test('continues after a detour to the terms', async () => {
    await renderApp();
    await pressTab('Chat');
    await press('Terms');
    await press('Back');

    await press('Subscribe');

    expect(screen).toHavePathname('/chat');
  });

  test('continues "Analyze" on a saved scan', async () => {
    await renderApp({
      url: '/scan/scan',
      scans: [{ id: 'scan', status: 'failed', failureReason: 'skipped' }],
      usedScanCount: 2,
    });
    await press('Analyze');

    await press('Subscribe');

    expect(screen.getByText('Most likely')).toBeVisible();
  });

  test('is dropped by "Close"', async () => {
    await renderApp();
    await pressTab('Chat');
    await press('Close');

    await press('Go unlimited');
    await press('Subscribe');

    expect(screen).toHavePathname('/');
  });
});

describe('at launch', () => {
  test('a subscriber never gets the free view from a slow store', async () => {
    const subscriberStates = [];
    const app = await renderApp({
      isSubscriber: true,
      beforeLaunch({ billing, entitlement }) {
        billing.setState({ delayMs: STORE_DELAY_MS });
        entitlement.store.subscribe(({ isSubscriber }) => subscriberStates.push(isSubscriber));
      },
    });
    expect(screen.getByText('How is your skin today?')).toBeOnTheScreen();
    expect(screen.queryByText(/left this week/)).toBeNull();

    await advanceTime(app, STORE_DELAY_MS);

    expect(subscriberStates).not.toContain(false);
  });

  function renderWithUnreachableStore(hoursSinceCheck) {
    const entitlementCheckedAt = new Date(DEFAULT_NOW - hoursSinceCheck * HOUR_MS).toISOString();
    const options = { isSubscriber: true, appState: { entitlementCheckedAt } };
    return renderWithBilling({ failureCode: 'network' }, options);
  }

  test('an unreachable store keeps a subscription that was confirmed 71 hours ago', async () => {
    await renderWithUnreachableStore(71);

    await pressTab('Settings');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test('an unreachable store gives the free view after 73 hours, and Home says why', async () => {
    await renderWithUnreachableStore(73);

    expect(screen.getByText('2 free scans left this week')).toBeOnTheScreen();
    expect(screen.getByText(/once the store can confirm it/)).toBeOnTheScreen();
  });
});
