export const catalogueSchema = /* sql */ `
  SELECT 1;
`;
