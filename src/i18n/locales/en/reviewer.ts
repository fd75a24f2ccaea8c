export const reviewer = {};
