import { EMPTY_HOUSEHOLD, getSelectedMember, removeMember, upsertMember } from "./household";

const MEI = { id: "mei", name: "Mei", kua: 9, birth: null };
const TOM = { id: "tom", name: "Tom", kua: 1, birth: null };
const household = [MEI, TOM].reduce(upsertMember, EMPTY_HOUSEHOLD);

test("a new member becomes the selected one", () => {
  expect(getSelectedMember(household)).toBe(TOM);
});

test("an edit keeps the order and the selection", () => {
  const edited = { ...MEI, kua: 3 };
  expect(upsertMember(household, edited)).toEqual({ ...household, members: [edited, TOM] });
});

test("removing the selected member selects the first", () => {
  expect(getSelectedMember(removeMember(household, TOM.id))).toBe(MEI);
});
