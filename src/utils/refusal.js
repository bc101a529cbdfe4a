// An error whose message is written for the user.
export class Refusal extends Error {}

export const messageOf = (error, otherwise) => (error instanceof Refusal ? error.message : otherwise);
