import {
  createNavigatorFactory,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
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
import { useState, type ReactNode } from 'react';

import { createListPaneStore, ListPaneContext } from '@Contexts/ListPaneContext';

import { PaneLayout } from './PaneLayout';
import { createPaneRouter, type PaneRoute, type PaneState } from './paneRouter';

function PaneNavigator(navigatorProps: NativeStackNavigatorProps): ReactNode {
  const [listPaneStore] = useState(createListPaneStore);
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder<
    PaneState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createPaneRouter, navigatorProps);
  const listPaneRoutes = state.routes.filter((route: PaneRoute) => !route.isInDetailPane);

  return render(
    <ListPaneContext value={listPaneStore}>
      <PaneLayout routes={state.routes} renderScreen={({ key }) => descriptors[key]?.render()}>
        <NativeStackView
          state={{ ...state, routes: listPaneRoutes, index: listPaneRoutes.length - 1 }}
          descriptors={descriptors}
          describe={describe}
          navigation={navigation}
        />
      </PaneLayout>
    </ListPaneContext>,
  );
}

/**
 * A native stack whose detail screens open in a second pane on a tablet. On a phone, every screen
 * is in the native stack.
 */
export function createPaneNavigator<ParamList extends ParamListBase>(): TypedNavigator<
  NativeStackTypeBag<ParamList>
> {
  return createNavigatorFactory(PaneNavigator)();
}
