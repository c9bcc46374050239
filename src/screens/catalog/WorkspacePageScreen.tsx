import type { ReactElement } from 'react';

import { findWorkspacePage } from '../../catalog/registry';
import type { WorkspacePage } from '../../catalog/shared';
import { ItemKeyContext } from '../../context/ItemKeyContext';
import type { ScreenProps } from '../../types/routes';

export function WorkspacePageScreen({
  route,
}: ScreenProps<'WorkspacePage'> | ScreenProps<'WorkspaceForm'>): ReactElement {
  const { pageName, props } = route.params;
  const registration = findWorkspacePage(pageName);
  if (registration === undefined) {
    throw new Error(`No workspace item lists a page named "${pageName}"`);
  }
  // `useOpenPage` has checked `props` against the page's type.
  const { Component } = registration.page as WorkspacePage<object>;
  return (
    <ItemKeyContext value={registration.itemKey}>
      <Component {...props} />
    </ItemKeyContext>
  );
}
