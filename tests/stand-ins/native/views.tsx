import { useImperativeHandle } from "react";
import { View } from "react-native";

import { isAndroid } from "./phone";

/** The Android dialog that is open, if any. */
export const androidPicker = { props: null };

function checked(props) {
  // In any other zone, the day or the hour would shift on its way through the picker.
  if (props.timeZoneName !== "GMT") throw new Error("The picker would use the phone's zone.");
  if (Number.isNaN(props.value.getTime()))
    throw new Error("A date or time must be specified as `value` prop");
  return props;
}

export const datePicker = {
  __esModule: true,
  default: function DateTimePicker(props) {
    if (isAndroid) throw new Error("On Android the component reopens its dialog at each render.");
    return <View testID="date-picker" {...checked(props)} />;
  },
  DateTimePickerAndroid: { open: (props) => (androidPicker.props = checked(props)) },
};

/** What the app has sent to the page in its web view. */
export const webViewMessages: string[] = [];

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    postMessage: (message: string) => webViewMessages.push(message),
  }));
  return <View testID="web-view" {...props} />;
}
