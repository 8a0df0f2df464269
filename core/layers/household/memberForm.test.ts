import { TEST_DATE } from "../../testing/planFixtures";
import {
  createMemberFormSchema,
  EMPTY_MEMBER_FORM,
  needsBirthTime,
  toMemberFormValues,
  type MemberFormValues,
} from "./memberForm";

const schema = createMemberFormSchema(TEST_DATE);

/** Li Chun 1990 was on 4 February at 02:14 UTC. */
const LI_CHUN_DAY = { day: "4", month: "2", year: "1990" };

function parseForm(overrides: Partial<MemberFormValues>) {
  const defaults = { name: "Partner", day: "20", month: "7", year: "1985", sex: "female" };
  return schema.safeParse({ ...EMPTY_MEMBER_FORM, ...defaults, ...overrides });
}

test("an ordinary birth date stores no time or time zone", () => {
  expect(parseForm({ time: "14:30", utcOffset: "+8" }).data).toEqual({
    name: "Partner",
    kua: 9,
    birth: { date: "1985-07-20", sex: "female", utcOffsetMinutes: null, timeMinutes: null },
  });
});

test("a Kua number stores no birth details", () => {
  expect(parseForm({ method: "kua", kua: 3 }).data).toEqual({
    name: "Partner",
    kua: 3,
    birth: null,
  });
});

test.each([
  ["2", false],
  ["3", true],
  ["4", true],
  ["5", false],
  ["", false],
])("day %j of February 1990 needs a time: %s", (day, expected) => {
  expect(needsBirthTime({ ...LI_CHUN_DAY, day })).toBe(expected);
});

test.each([
  ["10:00", "+8", 4],
  ["10:30", "+8", 8],
  ["10:00", "0", 8],
  ["", "-5", 8],
])("born on Li Chun day at %j, UTC %s, the Kua is %d", (time, utcOffset, expected) => {
  expect(parseForm({ ...LI_CHUN_DAY, time, utcOffset }).data?.kua).toBe(expected);
});

test.each([
  [{ name: " " }, "name", "Enter a name."],
  [{ day: "31", month: "4" }, "day", "That month has no day 31."],
  [{ day: "7", month: "20" }, "month", "Enter a month from 1 to 12."],
  [{ year: "85" }, "year", "Enter a year such as 1985."],
  [{ year: "2027" }, "year", "That date is in the future."],
  [{ sex: null }, "sex", "Choose one"],
  [{ method: "kua" as const }, "kua", "Choose a Kua number."],
  [LI_CHUN_DAY, "utcOffset", "hours from UTC"],
  [{ ...LI_CHUN_DAY, utcOffset: "+8" }, "time", "The year turned at 10:1"],
])("%j is refused at the %s field", (overrides, field, message) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test("a saved member passes through the form unchanged", () => {
  const member = parseForm({ ...LI_CHUN_DAY, time: "7.05 am", utcOffset: "5.5" }).data!;
  expect(schema.parse(toMemberFormValues(member))).toEqual(member);
});
