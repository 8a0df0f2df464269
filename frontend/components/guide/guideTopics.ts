import type { IconName } from "../shared/text/Icon";

export const GUIDE_TOPIC_IDS = [
  "mountains",
  "divisions",
  "north",
  "facing",
  "layers",
  "scanning",
  "privacy",
] as const;

export type GuideTopicId = (typeof GUIDE_TOPIC_IDS)[number];

interface GuideTopic {
  readonly title: string;
  readonly summary: string;
  readonly icon: IconName;
  readonly sections: readonly (readonly [heading: string, text: string])[];
}

export const GUIDE_TOPICS: Record<GuideTopicId, GuideTopic> = {
  mountains: {
    title: "The 24 mountains",
    summary: "Browse the directions on the ring",
    icon: "compass-rose",
    sections: [
      [
        "Directions, not hills",
        "A luopan, the feng shui compass, divides the circle into 24 mountains of 15° each. Twelve are named after the earthly branches, which carry the zodiac animals, eight after heavenly stems and four after trigrams.",
      ],
      [
        "Three to a trigram",
        "Each of the eight main directions is a trigram, shown on the ring's inner band. It holds three mountains, numbered clockwise: due north is N2, between N1 and N3.",
      ],
      [
        "A day and a year",
        "The circle is also a clock and a calendar. North is midnight and winter, east is sunrise and spring, and much of each mountain's character comes from its moment.",
      ],
    ],
  },
  divisions: {
    title: "Fine divisions",
    summary: "The 3° steps and the void lines",
    icon: "ruler",
    sections: [
      [
        "Five to a mountain",
        "The ring's outer band divides each mountain into five, numbered 0 to 4 clockwise. Tradition prefers 1 and 3, drawn in darker brass. They matter most where you can choose the angle, as with a desk or a bed.",
      ],
      [
        "The exact centre",
        "The San He school avoids division 2, and the Xuan Kong school accepts it. Every wall of a home built square to north lands there, and it is no cause for concern.",
      ],
      [
        "Void lines",
        "A bearing within 1.5° of the line between two mountains belongs clearly to neither. The line is major between two trigrams and minor within one. Turning a few degrees is enough to clear it.",
      ],
    ],
  },
  north: {
    title: "True and magnetic north",
    summary: "Why a hand compass can disagree",
    icon: "magnet",
    sections: [
      [
        "Two norths",
        "True north is the direction of the North Pole. A needle points to magnetic north, which varies from place to place and drifts over the years. The angle between the two is the declination.",
      ],
      [
        "Roomrose uses true north",
        "So do maps and most architects' plans. Many practitioners read a magnetic luopan, and may name the next mountain along. Where the declination is known, the full reading gives both.",
      ],
      [
        "What ± means",
        "Steel and wiring bend a compass indoors. A measured north comes with an accuracy, such as ±2°, and the full reading tells you when another mountain falls within it.",
      ],
    ],
  },
  facing: {
    title: "Facing and lying in",
    summary: "Two different facts about one door",
    icon: "door-open",
    sections: [
      [
        "Faces",
        "Stand with your back to the room and look straight out through a wall, door or window: that is the way it faces. A corner faces midway between its two walls. A reading leads with this.",
      ],
      [
        "Lies in",
        "Now stand at the centre and point at it: that is the mountain it lies in. Three doors in one wall all face the same mountain, and can lie in three.",
      ],
      [
        "The centre",
        "Roomrose starts from the point on which the floor would balance. You can move it in Edit, which changes where things lie and never what they face.",
      ],
    ],
  },
  layers: {
    title: "People, stars and the year",
    summary: "The three layers over your plan",
    icon: "layers-outline",
    sections: [
      [
        "Personal",
        "The Eight Mansions school gives each person a Kua number, and with it four favourable directions. Use them for the way you face at a desk and the way your head points in bed. A wall behind you and a view of the door come first.",
      ],
      [
        "Stars",
        "A home faces the way its front looks out, and sits in the opposite direction. That line and the year it was built set its Flying Star chart. In each of nine palaces, the mountain star speaks for rest and the water star for activity.",
      ],
      [
        "This year",
        "A new set of stars visits each year from Li Chun, about 4 February. Tai Sui, Sui Po, San Sha and Five Yellow mark where tradition puts off drilling, digging and building. Living there as usual is fine.",
      ],
    ],
  },
  scanning: {
    title: "Getting a good scan",
    summary: "A steady walk finds a better north",
    icon: "cube-scan",
    sections: [
      [
        "Before you start",
        "Take off any magnetic case, wallet or mount, and turn on the lights. Begin in open floor, a couple of steps from fridges, radiators and speakers.",
      ],
      [
        "Walk the whole room",
        "Move slowly and keep the line where wall meets floor in view. North is worked out from the whole walk, so it steadies as you cover more ground and face more ways.",
      ],
      [
        "If north stays uncertain",
        "Move the phone in a figure of eight and walk once more round the middle of the room. In a steel-framed building, open Recalibrate and use the sun, which needs no magnet.",
      ],
    ],
  },
  privacy: {
    title: "Your privacy",
    summary: "What stays on this device",
    icon: "shield-lock-outline",
    sections: [
      [
        "Your location",
        "It is used on this device to find true north, and Roomrose never sends it anywhere. Photos of plans are saved without their location tags.",
      ],
      [
        "Your household",
        "Roomrose never uploads names or birth details. An export shows a person's name and directions only when you choose to add them, and never their birth date.",
      ],
      [
        "If you sign in",
        "Your spaces, with their plans and pictures, are backed up to your account so that your other devices have them. Deleting a space deletes its backup too. Everything else works without an account.",
      ],
      [
        "Your phone's own backup",
        "A backup of a whole iPhone or iPad includes your spaces, each with its latitude to the nearest degree and the camera's map of the room. An Android backup includes no spaces. Neither includes your household.",
      ],
    ],
  },
};
