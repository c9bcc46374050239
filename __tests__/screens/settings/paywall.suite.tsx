import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { appLocked } from '../../../src/store/lock/lockSlice';
import { listFilterChanged } from '../../../src/store/listFilters/listFiltersSlice';
import { itemPinned } from '../../../src/store/pins/pinsSlice';
import { press } from '../../support/interactions';
import { renderRoute } from '../../support/render';
import { createSession } from '../../support/testStore';

export function describePaywall(provider) {
  async function pinOneMore(pinCount, subscription = 'none') {
    const session = await createSession(provider);
    session.services.billing.subscription.set(subscription);
    for (let index = 0; index < pinCount; index += 1) {
      session.store.dispatch(itemPinned(`item-${index}`));
    }
    session.store.dispatch(
      listFilterChanged({ filterKey: 'catalog/search', value: 'IP access rules' }),
    );
    renderRoute(session, 'Catalog');
    await fireEventAsync(await screen.findByText('IP access rules'), 'longPress');
    return { ...session, getPinCount: () => session.store.getState().pins.itemKeys.length };
  }

  describe('the Paywall', () => {
    test('names the limit and compares the plans', async () => {
      await pinOneMore(5);

      expect(await screen.findByText(/The free plan holds 5 pinned tools/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Pinned tools. Free: 5. Pro: 20')).toBeOnTheScreen();
    });

    test.each([
      ['Subscribe', 'none'],
      ['Restore Purchases', 'restorable'],
    ])('continues the action after %s', async (buttonName, subscription) => {
      const { getPinCount } = await pinOneMore(5, subscription);
      await press(buttonName);

      await waitFor(() => expect(getPinCount()).toBe(6));
    });

    test('drops the action when it is closed, also if Pro starts later', async () => {
      const { services, getPinCount } = await pinOneMore(5);
      await press('Close');
      services.billing.subscription.set('active');
      await press(/^IP access rules/);
      await screen.findByText('5 rules');

      expect(getPinCount()).toBe(5);
    });

    test.each([
      ['cancelled', 'Cancelled'],
      ['failed', 'That didn’t go through'],
      ['storeUnavailable', 'Couldn’t reach the app store'],
    ])('stays open and explains outcome %s', async (outcome, expectedText) => {
      const { services, getPinCount } = await pinOneMore(5);
      services.billing.outcome.set(outcome);
      await press('Subscribe');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(getPinCount()).toBe(5);
    });

    test('says when Pro ended', async () => {
      await pinOneMore(7, 'expired');

      expect(await screen.findByText(/^Pro ended on /)).toBeOnTheScreen();
    });

    test.each(['active', 'expired'])(
      'offers no purchase at the maximum of Pro when it is %s',
      async subscription => {
        await pinOneMore(20, subscription);

        expect(await screen.findByText(/up to 20 pinned tools\. Unpin one/)).toBeOnTheScreen();
        expect(screen.queryByText('Subscribe')).toBeNull();
      },
    );
  });

  test.each([
    ['the app locks', ({ store }) => store.dispatch(appLocked())],
    ['it fails to load', ({ services }) => services.isAdLoaded.set(false)],
  ])('the ad is removed when %s', async (_description, applyCondition) => {
    const session = await createSession(provider);
    renderRoute(session, 'Dashboard');
    await screen.findByText('Advertisement');
    applyCondition(session);

    await waitFor(() =>
      expect(screen.queryByText('Advertisement', { includeHiddenElements: true })).toBeNull(),
    );
  });
}
