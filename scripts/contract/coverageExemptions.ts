/** Schema operations that no test has to exercise, each with its reason. */
export const COVERAGE_EXEMPTIONS: Record<string, string> = {
  'GET /zones/{zone_id}/dns_records/export': 'The app does not export zone files.',
  'GET /zones/{zone_id}/settings':
    'The provider ends it on 2027-03-31, so the app reads each setting on its own.',
  'PUT /zones/{zone_id}/dns_records/{dns_record_id}':
    'The app updates with PATCH, because PUT resets the fields that its body omits.',
  'GET /zones/{zone_id}/pagerules/{pagerule_id}':
    'Each write reads the whole list, because a priority is relative to the other rules.',
  'POST /accounts/{account_id}/d1/database/{database_id}/query':
    'The app offers no SQL console, because a raw query is not a guided form.',
};
