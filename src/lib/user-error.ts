/** A refusal whose message is written for the lifter. */
export class UserError extends Error {}
