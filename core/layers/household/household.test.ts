import { EMPTY_HOUSEHOLD, getSelectedMember, removeMember, upsertMember } from "./household";

const PARTNER = { id: "partner", name: "Partner", kua: 9, birth: null };
const CHILD = { id: "child", name: "Child", kua: 1, birth: null };
const household = [PARTNER, CHILD].reduce(upsertMember, EMPTY_HOUSEHOLD);

test("a new member becomes the selected one", () => {
  expect(getSelectedMember(household)).toBe(CHILD);
});

test("an edit keeps the order and the selection", () => {
  const edited = { ...PARTNER, kua: 3 };
  expect(upsertMember(household, edited)).toEqual({ ...household, members: [edited, CHILD] });
});

test("removing the selected member selects the first", () => {
  expect(getSelectedMember(removeMember(household, CHILD.id))).toBe(PARTNER);
});
