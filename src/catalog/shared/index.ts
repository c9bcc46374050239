export * from './ResourceDetail';
export * from './ResourceList';
export * from './ScopeBar';
export * from './SecretValue';
export * from './sortOrders';
export * from './workspaceItem';
export * from './workspacePage';
