export interface Term {
  readonly name: string;
  readonly definition: string;
}

/** Plain explanations of the traditional terms that readings use. */
export const TERMS = {
  mountain: {
    name: "Mountain",
    definition:
      "One of the 24 equal directions of a luopan, the feng shui compass. Each is 15° wide and has a name and a character of its own.",
  },
  trigram: {
    name: "Trigram",
    definition:
      "One of the eight main directions, each made of three mountains and tied to wood, fire, earth, metal or water. South-east 3 is the third mountain of the south-east, counting clockwise.",
  },
  fineDivision: {
    name: "Fine division",
    definition:
      "A fifth of a mountain, 3° wide, called fenjin in Chinese. They are numbered 0 to 4 clockwise, and tradition prefers 1 and 3.",
  },
  voidLine: {
    name: "Void line",
    definition:
      "The line between two mountains, where a direction belongs clearly to neither. It is major between two trigrams and minor within one.",
  },
  facing: {
    name: "Faces and lies in",
    definition:
      "A wall, door or window faces the way you would look going straight out through it. It lies in the mountain where you would find it, looking from the centre.",
  },
  trueNorth: {
    name: "True north",
    definition:
      "The direction of the North Pole, from which every bearing here is measured clockwise. A compass needle points to magnetic north instead, and the angle between the two is the declination.",
  },
  kua: {
    name: "Kua number",
    definition:
      "A person's own trigram, worked out from year of birth and sex. It puts them in the east or the west group, and makes four of the eight directions favourable to them.",
  },
  flyingStars: {
    name: "Flying Stars",
    definition:
      "Nine numbered qualities, spread over a home according to its facing and the 20-year period in which it was built. The stars of the present period and the next are in season.",
  },
  palace: {
    name: "Palace",
    definition: "One of the nine parts of a home: its centre and the eight directions around it.",
  },
  sitting: {
    name: "Sitting and facing",
    definition:
      "A home faces the way its front looks out, and sits in the opposite direction, like a person in a chair.",
  },
  liChun: {
    name: "Li Chun",
    definition:
      "The start of spring in the Chinese solar calendar, on 3, 4 or 5 February. The feng shui year turns at that moment.",
  },
} as const satisfies Record<string, Term>;

export type TermId = keyof typeof TERMS;
