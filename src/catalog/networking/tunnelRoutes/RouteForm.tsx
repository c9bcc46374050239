import type { ReactElement } from 'react';

import type { Option } from '../../../components';
import {
  FormOptionCards,
  FormSelect,
  FormTextField,
  GuidedForm,
  type FormStep,
} from '../../../containers';
import type { AccountScope } from '../../../core/scope/providerScope';
import { useProviderQuery } from '../../../hooks';
import { getTranslator } from '../../../i18n';
import type { TunnelRoute, VirtualNetwork } from '../../../services/provider/privateNetworks';
import type { Tunnel } from '../../../services/provider/tunnels';
import { defineFormPage, findOptionLabel, getPickerHint } from '../../shared';
import { toTunnelOption } from '../tunnels/presentation';
import { tunnelsQuery } from '../tunnels/queries';
import { virtualNetworksQuery } from '../virtualNetworks/queries';
import { AddressRangeRows } from './AddressRangeRows';
import { buildCreateChange, buildUpdateChange } from './changes';
import { routeFormSchema, toFormValues, type RouteFormValues } from './formValues';
import { formatAddressCount, getRouteNames } from './presentation';

const t = getTranslator('tunnelRoutes');
const tCommon = getTranslator('common');

const MAX_TUNNEL_CARD_COUNT = 5;

const networkStep: FormStep<RouteFormValues> = {
  question: t('form.networkQuestion'),
  fieldNames: ['network', 'comment'],
  render: ({ control }, { network }) => (
    <>
      <FormTextField
        control={control}
        name="network"
        variant="code"
        keyboardType="numbers-and-punctuation"
        label={t('fields.network')}
        hint={formatAddressCount(network) ?? t('form.networkHint')}
      />
      <FormTextField
        control={control}
        name="comment"
        variant="prose"
        label={t('fields.comment')}
        placeholder={tCommon('optional')}
      />
      <AddressRangeRows network={network} />
    </>
  ),
};

// The current tunnel can be of a connector type that the tunnel list omits.
function getTunnelOptions(tunnels: readonly Tunnel[], route: TunnelRoute | undefined): Option[] {
  const options = tunnels.map(toTunnelOption);
  return route && !tunnels.some(({ id }) => id === route.tunnel_id)
    ? [{ value: route.tunnel_id, label: getRouteNames(route).tunnelName }, ...options]
    : options;
}

// A route without `virtual_network_id` is in the default network, whose value is then empty.
function getNetworkOptions(
  networks: readonly VirtualNetwork[],
  route: TunnelRoute | undefined,
): Option[] {
  return networks.map(({ id, name, is_default_network: isDefault }) => ({
    value: isDefault && !route?.virtual_network_id ? '' : id,
    label: name,
    description: isDefault ? t('defaultNetwork') : undefined,
  }));
}

function RouteForm({ scope, route }: { scope: AccountScope; route?: TunnelRoute }): ReactElement {
  const tunnels = useProviderQuery(tunnelsQuery, scope);
  const networks = useProviderQuery(virtualNetworksQuery, scope);
  const tunnelOptions = getTunnelOptions(tunnels.data ?? [], route);
  const networkOptions = getNetworkOptions(networks.data ?? [], route);
  const TunnelField = tunnelOptions.length > MAX_TUNNEL_CARD_COUNT ? FormSelect : FormOptionCards;
  const getTunnelName = (id: string): string =>
    findOptionLabel(tunnelOptions, id) ?? t('unknownTunnel');

  const tunnelStep: FormStep<RouteFormValues> = {
    question: t('form.tunnelQuestion'),
    hint: tunnels.data?.length === 0 ? t('form.noTunnels') : getPickerHint(tunnels),
    fieldNames: ['tunnelId'],
    render: ({ control }) => (
      <>
        <TunnelField
          control={control}
          name="tunnelId"
          label={t('fields.tunnel')}
          options={tunnelOptions}
        />
        {networkOptions.length > 1 && (
          <FormSelect
            control={control}
            name="virtualNetworkId"
            label={t('fields.virtualNetwork')}
            hint={t('form.virtualNetworkHint')}
            options={networkOptions}
          />
        )}
      </>
    ),
  };

  return (
    <GuidedForm
      title={t(route ? 'edit' : 'form.newTitle')}
      scope={scope}
      permission="networks.edit"
      isEdit={route !== undefined}
      schema={routeFormSchema}
      initialValues={toFormValues(route)}
      steps={[networkStep, tunnelStep]}
      describeValues={values => [
        { label: t('fields.network'), value: values.network },
        { label: t('fields.tunnel'), value: getTunnelName(values.tunnelId) },
        {
          label: t('fields.virtualNetwork'),
          value: findOptionLabel(networkOptions, values.virtualNetworkId) ?? '',
        },
        { label: t('fields.comment'), value: values.comment },
      ]}
      describeEffect={({ network, tunnelId }) => ({
        sentence: t('effect', { network, tunnelName: getTunnelName(tunnelId) }),
        emphasis: [network, getTunnelName(tunnelId)],
        warnings: [network.endsWith('/0') && t('form.wholeInternetWarning')],
      })}
      createChanges={(values, mergeRemoteValues) => [
        route
          ? buildUpdateChange(scope, route, mergeRemoteValues)
          : buildCreateChange(scope, values),
      ]}
      locateError={({ httpStatus }) =>
        httpStatus === 409 ? { fieldName: 'network', message: t('form.duplicate') } : undefined
      }
      submitLabel={t('form.submit')}
      successMessage={t('form.saved')}
    />
  );
}

export const routeFormPage = defineFormPage('tunnelRouteForm', RouteForm);
