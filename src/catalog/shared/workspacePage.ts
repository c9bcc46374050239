import type { ReactNode } from 'react';

import type { AccountScope } from '../../core/scope/providerScope';
import { useAppNavigation } from '../../hooks';

/** A screen of a workspace item beyond its first. The item lists it in `pages`. */
export interface WorkspacePage<Props> {
  /** Unique across the catalog. */
  name: string;
  routeName: 'WorkspacePage' | 'WorkspaceForm';
  Component: (props: Props) => ReactNode;
}

interface ScopedProps {
  scope: AccountScope;
}

/** Defines a pushed screen. Its props are route parameters: JSON without secrets. */
export function definePage<Props extends ScopedProps>(
  name: string,
  Component: (props: Props) => ReactNode,
): WorkspacePage<Props> {
  return { name, routeName: 'WorkspacePage', Component };
}

/** Defines a modal form. Its props are route parameters: JSON without secrets. */
export function defineFormPage<Props extends ScopedProps>(
  name: string,
  Component: (props: Props) => ReactNode,
): WorkspacePage<Props> {
  return { name, routeName: 'WorkspaceForm', Component };
}

/** Returns a function that opens a page of any item. */
export function useOpenPage(): <Props extends ScopedProps>(
  page: WorkspacePage<Props>,
  props: NoInfer<Props>,
) => void {
  const navigation = useAppNavigation();
  return (page, props) => {
    // A double tap would otherwise push the page twice.
    if (navigation.isFocused()) {
      navigation.push(page.routeName, { pageName: page.name, props });
    }
  };
}
