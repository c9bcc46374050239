import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '../../../components';
import type { ZoneScope } from '../../../core/scope/providerScope';
import { getTranslator } from '../../../i18n';
import type { ZoneItem } from '../../shared';
import { defineRuleItem, defineRuleScreens } from '../shared/ruleItem';
import { requestHeaderForm, responseHeaderForm } from './headerForms';
import { requestHeaderProduct, responseHeaderProduct, urlRewriteProduct } from './products';
import { urlRewriteForm } from './urlRewriteForm';

const t = getTranslator('ruleProducts');

const TABS = ['responseHeader', 'requestHeader', 'urlRewrite'] as const;
const SCREENS = {
  responseHeader: defineRuleScreens(responseHeaderProduct, responseHeaderForm),
  requestHeader: defineRuleScreens(requestHeaderProduct, requestHeaderForm),
  urlRewrite: defineRuleScreens(urlRewriteProduct, urlRewriteForm),
};

function TransformRuleLists({ scope }: { scope: ZoneScope }): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]>('responseHeader');
  const { List } = SCREENS[tab];
  return (
    <List
      scope={scope}
      header={
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`transformTabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    />
  );
}

export const transformRulesItem: ZoneItem = {
  ...defineRuleItem(
    'transform-rules',
    'traffic',
    SCREENS.responseHeader,
    SCREENS.requestHeader,
    SCREENS.urlRewrite,
  ),
  Screen: TransformRuleLists,
};
