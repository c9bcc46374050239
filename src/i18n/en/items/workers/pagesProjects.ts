export const pagesProjects = {
  title: 'Pages sites',
  description: 'Builds, logs and rollback',
  keywords:
    'Cloudflare Pages, project, static site, website hosting, failed build, build log, retry a build, redeploy, rollback, roll back a site, preview deployment, git',
  summary_one: '{{count}} site',
  summary_other: '{{count}} sites',
  empty: {
    title: 'No Pages sites',
    message:
      'Connect a repository or upload a site in the Cloudflare dashboard, and it appears here.',
  },
  detailTitle: 'Pages site',
  lastDeployed: 'Last deployed',
  projectStates: {
    live: { label: 'Live', explanation: 'Visitors see the deployment marked Live below.' },
    building: {
      label: 'Building',
      explanation: 'A production build is running. It goes live when it succeeds.',
    },
    outdated: {
      label: 'Build failed',
      explanation:
        'The latest build failed, so visitors still see the previous one. Open it to read its log.',
    },
    failed: {
      label: 'Build failed',
      explanation: 'The latest build failed, and nothing is live yet. Open it to read its log.',
    },
    empty: {
      label: 'Not live',
      explanation:
        'Nothing is in production yet. Push to the production branch, or upload the site.',
    },
  },
  deploymentStates: {
    live: { label: 'Live', explanation: 'This is what visitors see now.' },
    ready: {
      label: 'Ready',
      explanation: 'It built successfully, and can be opened at its own address.',
    },
    building: {
      label: 'Building',
      explanation: 'The build is under way. This page updates by itself.',
    },
    failure: {
      label: 'Failed',
      explanation: 'It never went live. The end of the build log usually says why.',
    },
    canceled: { label: 'Cancelled', explanation: 'The build was stopped before it finished.' },
    skipped: {
      label: 'Skipped',
      explanation: 'It wasn’t built, because of the site’s build settings or a newer commit.',
    },
  },
  stages: {
    queued: 'Wait in the queue',
    initialize: 'Prepare',
    clone_repo: 'Fetch the code',
    build: 'Build',
    deploy: 'Publish',
  },
  stageStates: {
    success: 'Done',
    active: 'Running',
    failure: 'Failed',
    idle: 'Not started',
    canceled: 'Cancelled',
    skipped: 'Skipped',
  },
  environments: { production: 'Production', preview: 'Preview' },
  deployments: 'Deployments',
  seeAll: 'See all',
  deploymentSummary_one: '{{count}} deployment',
  deploymentSummary_other: '{{count}} deployments',
  noDeployments: {
    title: 'No deployments',
    message: 'Push a commit or upload the site to create one.',
  },
  deploymentTitle: 'Deployment',
  directUpload: 'Direct upload',
  sections: { addresses: 'Addresses', build: 'Build settings', steps: 'Steps' },
  fields: {
    source: 'Source',
    productionBranch: 'Production branch',
    command: 'Build command',
    output: 'Output folder',
    environment: 'Environment',
    branch: 'Branch',
    commit: 'Commit',
  },
  log: {
    title: 'Build log',
    open: 'Full log',
    copy: 'Copy log',
    empty: 'Nothing has been logged.',
  },
  retry: {
    action: 'Build again',
    title: 'Build {{projectName}} again?',
    message: 'A new build starts from “{{title}}”.',
    warning: 'If it succeeds, it replaces what is live now.',
    done: 'Build started',
  },
  rollback: {
    action: 'Roll back to this',
    confirm: 'Roll back',
    title: 'Roll back {{projectName}}?',
    message: 'Visitors see “{{title}}” from {{time}} right away, until the next production build.',
    done: 'Rolled back',
  },
  activity: {
    retry: 'Build Pages site {{projectName}} again from “{{title}}”',
    rollback: 'Roll back Pages site {{projectName}} to “{{title}}”',
  },
} as const;
