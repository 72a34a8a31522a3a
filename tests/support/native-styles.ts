// NativeWind does nothing under Jest by itself. This makes each className apply as on a phone.
import "react-native-css-interop/dist/runtime/components";

import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";

const styles = cssToReactNativeRuntime(process.env.COMPILED_CSS, {
  ...cssToReactNativeRuntimeOptions,
  inlineRem: 16,
});

beforeEach(() => injectData(styles));
