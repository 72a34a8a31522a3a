// Replaces each native library with a stand-in, so that the app's own adapters run unchanged.
import "react-native-gesture-handler/jestSetup";
