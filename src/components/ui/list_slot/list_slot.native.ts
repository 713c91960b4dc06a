// A phone's screen reader goes by where the rows are drawn.
export const ListSlot = undefined;
