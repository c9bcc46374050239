import { FlashList } from '@shopify/flash-list';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { storedPagesProjects } from '../../../dev/server/routes/workers/pagesFixtures';
import { getWriteRequests } from '../../../dev/server/writeRequests';
import { describeProjectStatus } from '../../../src/catalog/workers/pages/presentation';
import { pagesProjectsQuery } from '../../../src/catalog/workers/pages/queries';
import { press } from '../../support/interactions';
import { createSession } from '../../support/testStore';
import { getStudioItems, openItemPage, STUDIO_PATH } from './support';

const DEPLOYMENTS_PATH = `${STUDIO_PATH}/pages/projects/help-center/deployments`;

export function describePagesProjects(provider) {
  const openPages = (...names) => openItemPage(provider, 'pages-projects', ...names);
  const getProjects = () => getStudioItems(provider, storedPagesProjects);

  test('explains a failed build with its log, and keeps variables out of the store', async () => {
    const { store } = await openPages(/help-center/);
    expect(screen.getByText(/visitors still see the previous one/)).toBeOnTheScreen();

    await press(/Add the refunds guide/);

    expect(await screen.findByText('Error: Cannot find image ./refund-form.png')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Roll back to this' })).toBeNull();
    expect(JSON.stringify(provider.requests)).toContain('sample-cms-token');
    expect(JSON.stringify(store.getState())).not.toMatch(/sample-cms-token|sample-analytics-token/);
  });

  test('retries a build without a body and follows the new one', async () => {
    const [{ id }] = getProjects()[0].deployments;
    await openPages(/help-center/, /Add the refunds guide/, 'Build again');

    await screen.findByText('Build help-center again?');
    await press('Build again');

    expect(await screen.findByText(/^The build is under way/)).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      { method: 'POST', path: `${DEPLOYMENTS_PATH}/${id}/retry` },
    ]);
  });

  test('rolls back to an earlier production deployment', async () => {
    await openPages(/help-center/, /Add search/, 'Roll back to this', 'Roll back');

    expect(await screen.findByText('This is what visitors see now.')).toBeOnTheScreen();
    expect(getWriteRequests(provider)).toEqual([
      {
        method: 'POST',
        path: `${DEPLOYMENTS_PATH}/${getProjects()[0].deployments[2].id}/rollback`,
      },
    ]);
  });

  test('offers neither action for a preview of a project without a repository', async () => {
    getProjects()[1].hasRepository = false;

    await openPages(/marketing-site/, /Try a shorter headline/);

    expect(screen.getByText(/^It built successfully/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Roll back|Build again/ })).toBeNull();
  });

  test('loads deployments ten at a time', async () => {
    await openPages(/marketing-site/, 'See all');

    await fireEventAsync(screen.UNSAFE_getAllByType(FlashList).at(-1), 'endReached');

    expect(await screen.findByText('13 deployments')).toBeOnTheScreen();
  });

  test('loads every page of projects', async () => {
    const { store, scope } = await createSession(provider);
    getProjects().push(
      ...Array.from({ length: 20 }, (_, index) => ({ ...getProjects()[3], name: `site-${index}` })),
    );

    const { data } = await store.dispatch(pagesProjectsQuery.refetch(scope));

    expect(data).toHaveLength(24);
  });

  test('does not report a failed preview as a failure of the site', () => {
    const latest_deployment = {
      environment: 'preview',
      latest_stage: { name: 'build', status: 'failure' },
    };

    expect(
      describeProjectStatus({ latest_deployment, canonical_deployment: { id: 'live' } }).status
        .label,
    ).toBe('Live');
  });
}
