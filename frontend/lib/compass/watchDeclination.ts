import { requireOptionalNativeModule } from "expo";
import { watchHeadingAsync } from "expo-location";
import { Platform } from "react-native";
import type { Unsubscribe } from "./compass";
import { createUnsubscribe } from "./createUnsubscribe";
import { watchRecentPosition } from "./recentPosition";
import { getDeclination } from "./sensorConversion";

type DeclinationListener = (declinationDeg: number) => void;

interface DeclinationModule {
  getDeclination(latitude: number, longitude: number): number;
}

/** A true heading does not say which fix it rests on, so it counts only after a recent one. */
function watchIosDeclination(listener: DeclinationListener): Unsubscribe {
  let hasRecentFix = false;
  const stopPosition = watchRecentPosition(() => {
    hasRecentFix = true;
  });
  const stopHeading = createUnsubscribe(
    watchHeadingAsync((heading) => {
      const declinationDeg = getDeclination(heading);
      if (hasRecentFix && declinationDeg !== null) listener(declinationDeg);
    }),
  );
  return () => {
    stopHeading();
    stopPosition();
  };
}

/** Avoids expo-location's true heading, which rests on the last GPS fix, however old that is. */
function watchAndroidDeclination(listener: DeclinationListener): Unsubscribe {
  const nativeModule = requireOptionalNativeModule<DeclinationModule>("RoomScanner");
  // Expo Go cannot load an app's own native code.
  if (!nativeModule) return () => undefined;
  return watchRecentPosition(({ latitude, longitude }) =>
    listener(nativeModule.getDeclination(latitude, longitude)),
  );
}

export const watchDeclination =
  Platform.OS === "ios" ? watchIosDeclination : watchAndroidDeclination;
