import { ACCOUNT_IDS } from '../../fixtureIds';
import { deriveId } from '../../state/ids';
import { defineCollection } from '../../state/providerState';
import { getTimestamp } from '../../state/timestamps';

export interface RuleListItem {
  id: string;
  ip: string;
  comment?: string;
  created_on: string;
  modified_on: string;
}

export interface RuleList {
  id: string;
  name: string;
  kind: 'ip' | 'redirect' | 'hostname' | 'asn';
  description?: string;
  num_referencing_filters: number;
  created_on: string;
  modified_on: string;
  /** Served by its own endpoint. */
  items: RuleListItem[];
}

type ListFields = Pick<RuleList, 'name' | 'kind' | 'description' | 'num_referencing_filters'>;

function createList(fields: ListFields, commentsByIp: Record<string, string> = {}): RuleList {
  const items = Object.entries(commentsByIp).map(([ip, comment], index) => {
    const createdOn = getTimestamp({ days: -3 - index * 11 });
    const id = deriveId('ruleListItem', fields.name, ip);
    return { id, ip, comment, created_on: createdOn, modified_on: createdOn };
  });
  const createdOn = getTimestamp({ days: -240 });
  return {
    id: deriveId('ruleList', fields.name),
    ...fields,
    created_on: createdOn,
    modified_on: items[0]?.created_on ?? createdOn,
    items,
  };
}

/** Keyed by account id. */
export const ruleLists = defineCollection((accountId): RuleList[] => {
  if (accountId === ACCOUNT_IDS.sandbox) {
    return [];
  }
  return [
    createList(
      {
        name: 'office_networks',
        kind: 'ip',
        description: 'Offices and the VPN',
        num_referencing_filters: 2,
      },
      {
        '192.0.2.0/24': 'Main office',
        '198.51.100.7': 'VPN gateway',
        '2001:db8:10::/48': 'Main office, IPv6',
      },
    ),
    createList(
      {
        name: 'known_scrapers',
        kind: 'ip',
        description: 'Seen copying the catalog',
        num_referencing_filters: 0,
      },
      {
        '203.0.113.45': 'Price scraper',
        '203.0.113.46': 'Price scraper',
        '203.0.113.128/25': 'Hosting range, ignores robots.txt',
        '198.51.100.201': '',
        '2001:db8:bad::/48': 'Image hotlinking',
      },
    ),
    createList({ name: 'old_shop_urls', kind: 'redirect', num_referencing_filters: 1 }),
  ];
});
