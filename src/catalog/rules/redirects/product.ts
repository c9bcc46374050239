import Signpost from 'lucide-react-native/icons/signpost';

import { buildOutline } from '../../../core/expression/outline';
import { isRedirectLoop, readRedirectTarget } from '../../../core/rules/redirectTarget';
import { getTranslator } from '../../../i18n';
import { describeUnknownAction } from '../shared/presentation';
import { defineRulesetProduct } from '../shared/rulesetProduct';
import { describeRedirect, getRedirectWarnings } from './presentation';

const t = getTranslator('ruleActions');
const tCommon = getTranslator('common');

export const redirectProduct = defineRulesetProduct({
  id: 'redirect',
  phase: 'http_request_dynamic_redirect',
  icon: Signpost,
  getShownPaths: () =>
    ['target_url', 'status_code', 'preserve_query_string'].map(
      name => `action_parameters.from_value.${name}`,
    ),
  describeAction({ action, action_parameters: parameters }) {
    const redirect = parameters?.from_value;
    if (!redirect) {
      return describeUnknownAction(action);
    }
    const description = describeRedirect(
      readRedirectTarget(redirect.target_url),
      redirect.status_code,
    );
    const queryField = {
      label: t('redirect.keepsQuery'),
      value: tCommon(redirect.preserve_query_string ? 'yes' : 'no'),
    };
    return { ...description, fields: [...description.fields, queryField] };
  },
  getWarnings({ expression, action_parameters: parameters }, zone) {
    const redirect = parameters?.from_value;
    const isLoop = isRedirectLoop(
      buildOutline(expression),
      readRedirectTarget(redirect?.target_url),
      {
        zoneName: zone.name,
        keepsQuery: redirect?.preserve_query_string ?? false,
      },
    );
    return getRedirectWarnings(isLoop, redirect?.status_code);
  },
});
