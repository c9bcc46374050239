import { defineScreenshots } from '../support/screenshots';
import { createProductState } from '../support/steps';

const KEYS = 'KV keys and values';
const KEY_STEPS = [/^site-config/, /^banner:spring-sale/];
const HYPERDRIVE = 'Hyperdrive connections';
const RESTORE_STEPS = [/^newsletter/, 'Restore database'];

defineScreenshots('storage', {
  'namespace-list': createProductState('KV namespaces', [], '3 namespaces'),
  'namespace-detail': createProductState('KV namespaces', [/^site-config/], '6 keys'),
  'namespace-form': createProductState('KV namespaces', ['Create namespace'], 'New namespace'),
  'key-list': createProductState(KEYS, [/^sessions/], 'First 1,000'),
  'key-detail': createProductState(KEYS, KEY_STEPS, 'marketing'),
  'key-binary': createProductState(KEYS, [/^site-config/, /^images:favicon/], 'image/png'),
  'key-form': createProductState(KEYS, [...KEY_STEPS, 'Edit key'], 'What should it hold?'),
  'key-form-expiry': createProductState(
    KEYS,
    [...KEY_STEPS, 'Edit key', 'Next', app => app.press('After a while', 'radio')],
    'Unit',
  ),
  'key-review': createProductState(
    KEYS,
    [...KEY_STEPS, 'Edit key', app => app.fill('Value', '{"enabled": false'), 'Next', 'Review'],
    /^This looks like JSON/,
  ),
  'bucket-list': createProductState('R2 buckets', [], '3 buckets'),
  'bucket-detail': createProductState('R2 buckets', [/^site-assets/], 'Western Europe'),
  'bucket-files': createProductState(
    'R2 buckets',
    [/^site-assets/, /Browse by folder/],
    'logo.svg',
  ),
  'bucket-file': createProductState(
    'R2 buckets',
    [/^site-assets/, /Browse by folder/, /^brochure/],
    'ETag',
  ),
  'bucket-form': createProductState(
    'R2 buckets',
    ['Create bucket', app => app.fill('Name', 'uploads'), 'Next'],
    'Automatic',
  ),
  'bucket-public': createProductState(
    'R2 buckets',
    [/^backups/, 'Make public on r2.dev'],
    'Make backups public?',
  ),
  'database-list': createProductState('D1 databases', [], '3 databases'),
  'database-detail': createProductState('D1 databases', [/^newsletter/], 'Current bookmark'),
  'database-form': createProductState('D1 databases', ['Create database', 'Next'], /^Use letters/),
  'database-restore': createProductState('D1 databases', RESTORE_STEPS, 'How far back?'),
  'database-restore-review': createProductState(
    'D1 databases',
    [...RESTORE_STEPS, 'Review'],
    /^Everything written/,
  ),
  'database-restored': createProductState(
    'D1 databases',
    [...RESTORE_STEPS, 'Review', app => app.fill(/to confirm$/, 'newsletter'), 'Restore database'],
    'Database restored',
  ),
  'queue-list': createProductState('Queues', [], '3 queues'),
  'queue-detail': createProductState('Queues', [/^thumbnail-jobs/], '4.8K'),
  'queue-form': createProductState('Queues', [/^booking-emails/, 'Change timing'], '14 days'),
  'hyperdrive-list': createProductState(HYPERDRIVE, [], '3 connections'),
  'hyperdrive-detail': createProductState(HYPERDRIVE, [/^accounting/], 'ledger'),
  'hyperdrive-form': createProductState(
    HYPERDRIVE,
    [/^accounting/, 'Change settings'],
    'Should reads be cached?',
  ),
  'hyperdrive-login': createProductState(
    HYPERDRIVE,
    [/^inventory/, 'Change database or password'],
    'New password',
  ),
});
