import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "../../styles/theme";
import { AppText } from "../shared/text/AppText";

interface Props {
  character: string;
  size: number;
}

/** A decorative lacquer tile. The text beside it gives the same name to screen readers. */
export function CharacterTile({ character, size }: Readonly<Props>): ReactNode {
  return (
    <View aria-hidden style={[useStyles().tile, { width: size, height: size }]}>
      <AppText
        variant="display"
        color="onLacquer"
        allowFontScaling={false}
        style={{ fontSize: size * 0.6, lineHeight: size * 0.94 }}
      >
        {character}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { alignItems: "center", borderRadius: RADII.card, backgroundColor: colors.lacquer },
}));
