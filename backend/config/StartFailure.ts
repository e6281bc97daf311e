/** Something that the operator must put right. It is shown as one line, with no stack. */
export class StartFailure extends Error {}
