/** Only a unique index can settle two claims to one value, and an update has no ON CONFLICT. */
export const violatesUnique = ({message}, column) =>
  /unique constraint/i.test(message) && message.includes(column);
