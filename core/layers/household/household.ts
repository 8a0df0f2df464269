import type { Household, HouseholdMember } from "./householdSchema";

export const EMPTY_HOUSEHOLD: Household = { formatVersion: 1, members: [], selectedMemberId: null };

/** Falls back to the first member when the selected one has been removed. */
export function getSelectedMember({
  members,
  selectedMemberId,
}: Household): HouseholdMember | null {
  return members.find(({ id }) => id === selectedMemberId) ?? members[0] ?? null;
}

/** Replaces the member with the same id, or appends and selects a new one. */
export function upsertMember(household: Household, member: HouseholdMember): Household {
  const { members } = household;
  if (members.some(({ id }) => id === member.id)) {
    return {
      ...household,
      members: members.map((other) => (other.id === member.id ? member : other)),
    };
  }
  return { ...household, members: [...members, member], selectedMemberId: member.id };
}

export function removeMember(household: Household, memberId: string): Household {
  return { ...household, members: household.members.filter(({ id }) => id !== memberId) };
}
