import { defineAccountList } from '../../state/accountList';
import { deriveUuid } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

export interface StoredPagesDeployment {
  id: string;
  message: string;
  branch: string;
  createdOn: string;
  /** The status of the build stage. */
  status: 'success' | 'failure' | 'active' | 'canceled';
  /** When an active build succeeds. */
  completesOn?: string;
}

export interface StoredPagesProject {
  name: string;
  customDomains: string[];
  hasRepository: boolean;
  /** Newest first. */
  deployments: StoredPagesDeployment[];
  liveDeploymentId?: string;
}

export const PAGES_PRODUCTION_BRANCH = 'main';

type DeploymentFixture = [
  ageHours: number,
  message: string,
  status?: StoredPagesDeployment['status'],
  branch?: string,
];

export function isProductionSuccess({ status, branch }: StoredPagesDeployment): boolean {
  return status === 'success' && branch === PAGES_PRODUCTION_BRANCH;
}

function createProject(
  name: string,
  customDomains: string[],
  fixtures: DeploymentFixture[],
  hasRepository = true,
): StoredPagesProject {
  const deployments = fixtures.map(
    ([ageHours, message, status = 'success', branch = PAGES_PRODUCTION_BRANCH]) => ({
      id: deriveUuid('pagesDeployment', name, ageHours),
      message,
      branch,
      status,
      createdOn: getTimestamp({ hours: -ageHours }),
    }),
  );
  return {
    name,
    customDomains,
    hasRepository,
    deployments,
    liveDeploymentId: deployments.find(isProductionSuccess)?.id,
  };
}

export const storedPagesProjects = defineAccountList(() => [
  createProject(
    'help-center',
    ['help.example.com'],
    [
      [2, 'Add the refunds guide', 'failure'],
      [75, 'Update opening hours'],
      [300, 'Add search'],
    ],
  ),
  createProject(
    'marketing-site',
    ['www.example.com'],
    [
      [5, 'Try a shorter headline', 'success', 'headline-test'],
      [28, 'Publish the spring price list'],
      [30, 'Draft the spring price list', 'canceled'],
      ...Array.from({ length: 10 }, (_, index): DeploymentFixture => [
        168 * (index + 1),
        `Publish newsletter ${40 - index}`,
      ]),
    ],
  ),
  createProject(
    'press-kit',
    [],
    [
      [700, ''],
      [1900, ''],
    ],
    false,
  ),
  createProject('winter-campaign', [], []),
]);
