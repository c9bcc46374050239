import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { getTranslator } from '../../i18n';
import { MessageState } from './MessageState';
import { Screen } from './Screen';

const t = getTranslator('common');

interface CrashBoundaryState {
  hasError: boolean;
}

/** An error boundary that replaces its children with a message and a way to render them again. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <MessageState
          icon={TriangleAlert}
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: () => this.setState({ hasError: false }) }}
        />
      </Screen>
    );
  }
}
