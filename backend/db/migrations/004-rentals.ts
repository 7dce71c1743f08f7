export const rentalSchema = /* sql */ `
  -- Car offers and tours are searched in memory, so they are documents like the rest of the catalogue.
  CREATE TABLE listings (
    id text COLLATE "C" PRIMARY KEY,
    mode text NOT NULL CHECK (mode IN ('car', 'tour')),
    body json NOT NULL
  );

  CREATE TABLE display_rates (
    singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
    date date NOT NULL,
    per_ringgit json NOT NULL
  );

  -- The built-in data that this database has been given, so that a restart neither repeats it nor undoes later changes.
  CREATE TABLE seeds (name text PRIMARY KEY);
`;
