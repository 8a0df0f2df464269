import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls a third-party URL to test reachability. Only `isConnected` is used.
NetInfo.configure({ reachabilityShouldRun: () => false });
