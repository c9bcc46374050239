import type { ReactElement } from 'react';

import { ListRow } from '../../../components';
import type { AccountScope } from '../../../core/scope/providerScope';
import type { IngressRule } from '../../../core/tunnel/ingress';
import type { Tunnel } from '../../../services/provider/tunnels';
import { useOpenPage } from '../../shared';
import { hostnameDetailPage } from './HostnameDetail';
import { formatRuleName } from './presentation';

interface HostnameRowProps {
  scope: AccountScope;
  tunnel: Tunnel;
  rule: IngressRule;
}

export function HostnameRow({ scope, tunnel, rule }: HostnameRowProps): ReactElement {
  const openPage = useOpenPage();
  return (
    <ListRow
      title={formatRuleName(rule)}
      subtitle={rule.service}
      subtitleVariant="mono"
      maxLineCount={2}
      onPress={() =>
        openPage(hostnameDetailPage, {
          scope,
          tunnel,
          hostname: rule.hostname ?? '',
          path: rule.path ?? '',
        })
      }
    />
  );
}
