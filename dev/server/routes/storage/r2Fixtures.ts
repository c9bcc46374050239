import { defineAccountList } from '../../state/accountList';
import { deriveId } from '../../state/ids';
import { getTimestamp } from '../../state/timestamps';

interface BucketResource {
  name: string;
  creation_date: string;
  jurisdiction: string;
  location: string;
  storage_class: string;
}

export interface StoredR2Bucket {
  bucket: BucketResource;
  managedDomain: { bucketId: string; domain: string; enabled: boolean };
  customDomains: object[];
  /** Sorted by key. */
  objects: { key: string }[];
}

export function createStoredR2Bucket(
  fields: Pick<BucketResource, 'name'> & Partial<BucketResource>,
  contents?: Partial<StoredR2Bucket>,
): StoredR2Bucket {
  const bucketId = deriveId('r2Bucket', fields.name);
  return {
    bucket: {
      creation_date: getTimestamp(),
      jurisdiction: 'default',
      location: 'weur',
      storage_class: 'Standard',
      ...fields,
    },
    managedDomain: { bucketId, domain: `pub-${bucketId}.r2.example`, enabled: false },
    customDomains: [],
    objects: [],
    ...contents,
  };
}

function createObjects(
  fixtures: [key: string, size: number, contentType: string][],
): StoredR2Bucket['objects'] {
  return fixtures.map(([key, size, contentType], index) => ({
    key,
    size,
    etag: deriveId('etag', key),
    last_modified: getTimestamp({ days: -3 - index * 6 }),
    storage_class: 'Standard',
    http_metadata: { contentType },
  }));
}

export const storedR2Buckets = defineAccountList(() => [
  createStoredR2Bucket(
    {
      name: 'backups',
      creation_date: getTimestamp({ days: -500 }),
      storage_class: 'InfrequentAccess',
    },
    { objects: createObjects([['bookings.sql.gz', 184_000_000, 'application/gzip']]) },
  ),
  createStoredR2Bucket(
    { name: 'customer-invoices', creation_date: getTimestamp({ days: -210 }), jurisdiction: 'eu' },
    { objects: createObjects([['invoice-1042.pdf', 88_400, 'application/pdf']]) },
  ),
  createStoredR2Bucket({
    name: 'import-staging',
    creation_date: getTimestamp({ days: -9 }),
    location: 'enam',
  }),
  createStoredR2Bucket(
    { name: 'site-assets', creation_date: getTimestamp({ days: -380 }) },
    {
      customDomains: [
        {
          domain: 'files.example.com',
          enabled: true,
          status: { ownership: 'active', ssl: 'active' },
        },
        {
          domain: 'files.example.net',
          enabled: true,
          status: { ownership: 'pending', ssl: 'initializing' },
        },
      ],
      objects: createObjects([
        ['brochure.pdf', 4_200_000, 'application/pdf'],
        ['fonts/heading.woff2', 48_100, 'font/woff2'],
        ['images/hero.jpg', 612_000, 'image/jpeg'],
        ['images/workshops/pottery.jpg', 388_000, 'image/jpeg'],
        ['logo.svg', 3900, 'image/svg+xml'],
        ['studio-tour.mp4', 96_500_000, 'video/mp4'],
      ]),
    },
  ),
]);
