import {
  CommonActions,
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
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
import { useEffect, useRef, type ComponentProps } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DetailPaneContext } from '../components/layout/ScreenFrame';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { useThemedStyles, type AppTheme } from '../theme';
import { EmptyDetailPane } from './EmptyDetailPane';
import { Scene } from './Scene';
import { DetailParamsContext } from './selectedDetail';
import { createSplitStackRouter } from './splitStackRouter';
import { parseTabName } from './tabs';

type StackViewProps = ComponentProps<typeof NativeStackView>;

/**
 * In a browser the stack gives a screen under an opaque one `display: none`. FlashList then measures
 * rows of height 0 and renders them all. Under a transparent one it keeps its layout.
 */
function BrowserStackView({ descriptors, ...props }: StackViewProps) {
  const activeKey = props.state.routes[props.state.index]?.key;
  const transparentDescriptors: StackViewProps['descriptors'] = {};
  for (const [key, descriptor] of Object.entries(descriptors)) {
    transparentDescriptors[key] = {
      ...descriptor,
      options: { ...descriptor.options, presentation: 'transparentModal' },
      render: () => <Scene isActive={key === activeKey}>{descriptor.render()}</Scene>,
    };
  }
  return <NativeStackView {...props} descriptors={transparentDescriptors} />;
}

const StackView = Platform.OS === 'web' ? BrowserStackView : NativeStackView;

function SplitStackNavigator(props: NativeStackNavigatorProps) {
  const styles = useThemedStyles(createStyles);
  const isWideLayout = useIsWideLayout();
  const { state, descriptors, describe, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitStackRouter, props);

  // Moving to the other pane remounts the tab navigator, and unmounting clears its state.
  const wasWideLayoutRef = useRef(isWideLayout);
  useEffect(() => {
    if (wasWideLayoutRef.current !== isWideLayout) {
      wasWideLayoutRef.current = isWideLayout;
      navigation.dispatch(CommonActions.reset(state));
    }
  }, [isWideLayout, navigation, state]);

  const [tabsRoute, detailRoute] = state.routes;
  const listDescriptor = isWideLayout && tabsRoute ? descriptors[tabsRoute.key] : undefined;
  const stackDescriptors = { ...descriptors };
  if (tabsRoute && listDescriptor) {
    const tabName = parseTabName(getFocusedRouteNameFromRoute(tabsRoute));
    stackDescriptors[tabsRoute.key] = {
      ...listDescriptor,
      render: () => <EmptyDetailPane tabName={tabName} />,
    };
  }

  // The stack keeps its position in the tree, so rotating a tablet does not reset an open form.
  return render(
    <View style={styles.panes}>
      {listDescriptor && (
        <DetailParamsContext value={detailRoute?.params}>
          <View style={styles.listPane}>{listDescriptor.render()}</View>
        </DetailParamsContext>
      )}
      <DetailPaneContext value={isWideLayout}>
        <View style={styles.stackPane}>
          <StackView {...{ state, navigation, describe }} descriptors={stackDescriptors} />
        </View>
      </DetailPaneContext>
    </View>,
  );
}

/** A native stack. In the wide layout its first screen stays on the left and the rest open beside it. */
export function createSplitStackNavigator<ParamList extends ParamListBase>() {
  return createNavigatorFactory(SplitStackNavigator)() as TypedNavigator<
    NativeStackTypeBag<ParamList, undefined>,
    undefined
  >;
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
    listPane: {
      width: '42%',
      minWidth: 490,
      maxWidth: 600,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
    },
    stackPane: { flex: 1 },
  });
