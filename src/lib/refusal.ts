/** An error whose message is written for the lifter, and is shown as it stands. */
export class Refusal extends Error {}
