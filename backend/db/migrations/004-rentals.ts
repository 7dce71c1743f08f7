export const rentalSchema = /* sql */ `
  SELECT 1;
`;
