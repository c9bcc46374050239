import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneProvider, usePane, useWindowLayout } from '../components';
import { createThemedStyles, sizes } from '../theme';

const MAX_LIST_PANE_SHARE = 0.44;

type AdaptiveStackProps = NativeStackNavigatorProps & {
  /** Fills the detail pane until a row is selected. Without it the stack never splits. */
  detailPlaceholder?: ReactNode;
};

/** A stack in which navigating from the first route replaces everything above that route. */
function createListDetailRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const listRoutes = state.routes.slice(0, 1);
      const isSelection = action.type === 'NAVIGATE' && action.source === listRoutes[0]?.key;
      return router.getStateForAction(
        isSelection ? { ...state, index: 0, routes: listRoutes } : state,
        action,
        config,
      );
    },
  };
}

function AdaptiveStackNavigator({
  detailPlaceholder,
  ...builderOptions
}: AdaptiveStackProps): ReactElement {
  const styles = useStyles();
  const { width } = usePane();
  const insets = useSafeAreaInsets();
  const isSplit = useWindowLayout().isTwoPane && detailPlaceholder !== undefined;
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createListDetailRouter, builderOptions);

  const [listRoute, ...detailRoutes] = state.routes;
  const stackState = isSplit ? { ...state, index: state.index - 1, routes: detailRoutes } : state;
  const listWidth = isSplit
    ? Math.min(sizes.listPane + insets.left, Math.round(width * MAX_LIST_PANE_SHARE))
    : 0;

  // The stack view keeps its position in the tree at every width, so a rotation keeps its screens.
  return render(
    <View style={styles.panes}>
      {isSplit && listRoute && (
        <View style={[styles.listPane, { width: listWidth }]}>
          <PaneProvider width={listWidth} insets={{ right: 0 }}>
            {descriptors[listRoute.key]?.render()}
          </PaneProvider>
        </View>
      )}
      <View style={styles.detailPane}>
        <PaneProvider width={width - listWidth} insets={isSplit ? { left: 0 } : {}}>
          {stackState.routes.length > 0 ? (
            <NativeStackView
              state={stackState}
              descriptors={descriptors}
              navigation={navigation}
              describe={describe}
            />
          ) : (
            detailPlaceholder
          )}
        </PaneProvider>
      </View>
    </View>,
  );
}

type AdaptiveStackTypeBag<Routes extends ParamListBase> = Omit<
  NativeStackTypeBag<Routes>,
  'Navigator'
> & { Navigator: typeof AdaptiveStackNavigator };

/** Creates a native stack that, in a wide window, draws its first route beside the others. */
export function createAdaptiveStackNavigator<Routes extends ParamListBase>(): TypedNavigator<
  AdaptiveStackTypeBag<Routes>,
  undefined
> {
  return createNavigatorFactory(AdaptiveStackNavigator)() as TypedNavigator<
    AdaptiveStackTypeBag<Routes>,
    undefined
  >;
}

const useStyles = createThemedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { borderRightWidth: sizes.border, borderRightColor: colors.border },
  detailPane: { flex: 1 },
}));
