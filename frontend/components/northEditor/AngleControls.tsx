import { roundBearing } from "@roomrose/core/compass/bearing";
import { bearingField } from "@roomrose/core/units/angleField";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { Button } from "../shared/controls/Button";
import { Touchable } from "../shared/controls/Touchable";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";
import { LiveReadout } from "./LiveReadout";
import { getNorthReadout, type NorthReadout, type RingRotation } from "./useRingRotation";

const UNSET_READOUT: NorthReadout = { figure: "Not set", caption: "tap to type" };

interface Props {
  angleDeg: number | null;
  rotation: RingRotation;
  onChange: (angleDeg: number) => void;
}

/** The north angle, which a tap opens for typing, between two fine-tuning buttons. */
export function AngleControls({ angleDeg, rotation, onChange }: Readonly<Props>): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  const { figure, caption } = angleDeg === null ? UNSET_READOUT : getNorthReadout(angleDeg);
  const turnBy = (changeDeg: number): void => onChange((angleDeg ?? 0) + changeDeg);
  const description = `North angle: ${figure}, ${caption}`;
  useChangeAnnouncement(description);

  return (
    <Row style={styles.row}>
      <Button label="−1°" variant="secondary" onPress={() => turnBy(-1)} style={styles.step} />
      <View style={styles.readout}>
        <Touchable
          aria-label={angleDeg === null ? description : `${description}. Type an angle`}
          onPress={() => setIsTyping(true)}
        >
          <View style={styles.figure}>
            <AppText
              variant="figure"
              color={angleDeg === null ? "secondary" : "text"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {figure}
            </AppText>
            <View style={styles.pencil}>
              <Icon isFixedSize name="pencil-outline" size={16} color="secondary" />
            </View>
          </View>
          <AppText variant="caption" color="secondary" isCentred style={styles.caption}>
            {caption}
          </AppText>
        </Touchable>
        <LiveReadout readout={rotation.liveReadout} />
      </View>
      <Button label="+1°" variant="secondary" onPress={() => turnBy(1)} style={styles.step} />
      {isTyping && (
        <InputDialog
          title="Where is north?"
          field={{
            ...MEASUREMENT_INPUT_PROPS,
            label: "North angle",
            hint: "Degrees clockwise from the top of the plan: 0 is up and 90 is to the right.",
          }}
          schema={bearingField}
          initialText={angleDeg === null ? "" : String(roundBearing(angleDeg))}
          submitLabel="Set angle"
          onSubmit={(typedAngleDeg) => {
            onChange(typedAngleDeg);
            setIsTyping(false);
          }}
          onCancel={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "center" },
  step: { minWidth: 54 },
  readout: { flex: 1, maxWidth: 260 },
  figure: { alignSelf: "center", justifyContent: "center" },
  pencil: { position: "absolute", right: -19 },
  caption: { fontVariant: ["tabular-nums"] },
});
