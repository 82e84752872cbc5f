export const mapContract = {};
