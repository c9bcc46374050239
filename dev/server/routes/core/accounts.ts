import { createRouteApp } from '../../http/context';
import { sendPage } from '../../http/pagination';
import { accounts } from '../../state/accounts';
import { canAccessAccount } from '../../state/tokens';

export const accountRoutes = createRouteApp();

accountRoutes.get('/accounts', context => {
  const { state, token } = context.var;
  const visibleAccounts = accounts.get(state).filter(({ id }) => canAccessAccount(token, id));
  return sendPage(context, visibleAccounts, {
    minPageSize: 5,
    maxPageSize: 50,
    hasTotalPages: false,
  });
});
