import { parseTimeVariable, type Dataset } from './dataset';
import { sumTraffic, validateRetention } from './trafficModel';

const RETENTION_DAYS = 31;
const TOP_URLS = [
  { path: '/', share: 0.16 },
  { path: '/assets/app.css', share: 0.11 },
  { path: '/assets/app.js', share: 0.105 },
  { path: '/images/logo.svg', share: 0.08 },
  { path: '/images/hero.webp', share: 0.062 },
  { path: '/pricing', share: 0.041 },
  { path: '/', share: 0.033, hostPrefix: 'www.' },
  { path: '/work/', share: 0.027 },
  { path: '/fonts/display.woff2', share: 0.022 },
  { path: '/blog/designing-for-slow-networks', share: 0.015 },
  { path: '/contact', share: 0.009 },
  { path: '/sitemap.xml', share: 0.004 },
];

/** The most requested URLs from `$start` to `$end`, in descending order of `count`. */
export const httpRequestsAdaptiveGroups: Dataset = {
  name: 'httpRequestsAdaptiveGroups',
  resolve({ zone, variables, limit }) {
    const startMs = parseTimeVariable(variables, 'start');
    validateRetention(startMs, RETENTION_DAYS);
    const { requests, bytes } = sumTraffic(zone, startMs, parseTimeVariable(variables, 'end'));
    const groups = TOP_URLS.map(({ path, share, hostPrefix = '' }) => ({
      count: Math.round(requests * share),
      sum: { edgeResponseBytes: Math.round(bytes * share) },
      dimensions: { clientRequestHTTPHost: hostPrefix + zone.name, clientRequestPath: path },
    }));
    return groups.filter(({ count }) => count > 0).slice(0, limit);
  },
};
