import { defineScreenshots } from '../support/screenshots';
import { createProductState } from '../support/steps';

const WORKER = /^booking-api/;
const DEPLOYMENTS = 'Deployments and rollback';
const SCHEDULES = 'Scheduled jobs (cron)';

defineScreenshots('workers', {
  'worker-list': createProductState('Workers', [], '5 Workers'),
  'worker-detail': createProductState('Workers', [WORKER], '3 secrets'),
  'worker-form': createProductState(
    'Workers',
    [WORKER, 'Change settings', 'Next'],
    'What should be logged?',
  ),
  'worker-delete': createProductState(
    'Workers',
    [/^image-resizer/, 'Delete Worker'],
    /^Still in use/,
  ),
  'deployment-picker': createProductState(DEPLOYMENTS, [], '5 Workers'),
  'deployment-list': createProductState(DEPLOYMENTS, [WORKER], /^Version 5 /),
  'deployment-detail': createProductState(
    DEPLOYMENTS,
    [/^image-resizer/, /^Serve AVIF/],
    'Version 3',
  ),
  'deployment-form': createProductState(
    DEPLOYMENTS,
    [WORKER, /^Fix double/, 'Roll back to this'],
    'Already live',
  ),
  'deployment-force': createProductState(
    DEPLOYMENTS,
    [WORKER, /^Add gift/, 'Roll back to this', 'Review', 'Roll back'],
    /^Secrets have changed/,
  ),
  'pages-list': createProductState('Pages sites', [], '4 sites'),
  'pages-detail': createProductState('Pages sites', [/^help-center/], 'Add search'),
  'pages-deployments': createProductState(
    'Pages sites',
    [/^marketing-site/, 'See all'],
    'Publish newsletter 40',
  ),
  'pages-failure': createProductState(
    'Pages sites',
    [/^help-center/, /^Add the refunds/],
    /^Error: Cannot/,
  ),
  'pages-log': createProductState(
    'Pages sites',
    [/^help-center/, /^Add the refunds/, 'Full log'],
    /^Cloning/,
  ),
  'pages-rollback': createProductState(
    'Pages sites',
    [/^help-center/, /^Add search/, 'Roll back to this'],
    'Roll back help-center?',
  ),
  'route-list': createProductState('Worker routes', [], '4 routes'),
  'route-detail': createProductState('Worker routes', [/Runs booking-api/], 'Route ID'),
  'route-form': createProductState(
    'Worker routes',
    ['Add route', app => app.fill('Address pattern', '*.example.com/shop/*')],
    /^Matches/,
  ),
  'schedule-list': createProductState(SCHEDULES, [WORKER], '3 schedules'),
  'schedule-detail': createProductState(SCHEDULES, [WORKER, /^Every weekday/], 'Cron expression'),
  'schedule-form': createProductState(SCHEDULES, [WORKER, 'Add schedule'], 'Monthly'),
  'schedule-form-time': createProductState(
    SCHEDULES,
    [WORKER, 'Add schedule', 'Next'],
    'When exactly?',
  ),
  'schedule-review': createProductState(
    SCHEDULES,
    [WORKER, 'Add schedule', 'Next', 'Review'],
    /^Next runs/,
  ),
  'secret-list': createProductState('Worker secrets', [WORKER], '3 secrets'),
  'secret-detail': createProductState(
    'Worker secrets',
    [WORKER, 'PAYMENTS_SECRET_KEY'],
    'Encrypted',
  ),
  'secret-form': createProductState(
    'Worker secrets',
    [WORKER, 'Add secret', app => app.fill('Value', 'sample-value')],
    'What is the secret?',
  ),
});
