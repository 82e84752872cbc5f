export const mapMigration = `
  create index on events (starts_at);
`;
